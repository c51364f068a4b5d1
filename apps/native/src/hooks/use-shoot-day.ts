import { useTranslation } from "react-i18next";

import { useShootDays } from "@/hooks/use-schedule";
import type { ShootDay } from "@/lib/api/types";
import { getDayLabel } from "@/lib/plan/day-label";

export type LabelledDay = ShootDay & { index: number; title: string };

export function useLabelledDays(): LabelledDay[] {
  const { i18n } = useTranslation();
  return useShootDays().map((day, index) => ({
    ...day,
    index,
    title: getDayLabel(day, index, i18n.language),
  }));
}

export function useShootDay(dayId: string): LabelledDay | undefined {
  return useLabelledDays().find((day) => day.id === dayId);
}
