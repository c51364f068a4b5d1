import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { UnavailableScreen } from "@/components/plan/unavailable-sheet";
import { useCallSheet } from "@/hooks/use-schedule";
import { useShootDay } from "@/hooks/use-shoot-day";

type CallSheetGuardProps = { dayId: string; children: (props: SheetProps) => ReactNode };

/** Titles the screen, and renders `children` while the day has a call sheet. */
export function CallSheetGuard({ dayId, children }: CallSheetGuardProps) {
  const { t } = useTranslation(["callSheets", "plan"]);
  const day = useShootDay(dayId);
  const sheet = useCallSheet(dayId);

  return (
    <>
      <Stack.Screen options={{ title: day ? t("title", { day: day.title }) : t("kind") }} />
      {day && sheet ? (
        children({ day, sheet })
      ) : (
        <UnavailableScreen reason={t(day ? "missing" : "plan:day.missing")} />
      )}
    </>
  );
}
