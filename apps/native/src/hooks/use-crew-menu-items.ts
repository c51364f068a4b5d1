import { useTranslation } from "react-i18next";

import { useMembers } from "@/hooks/use-members";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useCallSheets, useCrewCalls } from "@/hooks/use-schedule";
import { useLabelledDays } from "@/hooks/use-shoot-day";
import type { CallSheet } from "@/lib/api/types";
import { type CrewMember, getMissingCrew } from "@/lib/call-sheets/crew";
import { MAX_CREW_PER_SHEET } from "@/lib/call-sheets/fields";
import { NEW_ROW_ID } from "@/lib/plan/fields";
import { toast } from "@/lib/toast";

type CrewMenuItem = { id: string; label: string; disabled?: boolean; onSelect: () => void };

/** Returns the ways to add crew to `sheet`: one person, the members, or the previous sheet's crew. */
export function useCrewMenuItems(sheet: CallSheet): CrewMenuItem[] {
  const { t } = useTranslation("callSheets");
  const { createRow } = useProjectActions();
  const { openCrewCall } = usePlanRoutes();
  const crew = useCrewCalls(sheet.id);
  const days = useLabelledDays();
  const sheetIds = new Set(useCallSheets().map(({ id }) => id));
  const daysWithSheet = days.filter(({ id }) => sheetIds.has(id));
  const previousDay = daysWithSheet[daysWithSheet.findIndex(({ id }) => id === sheet.id) - 1];
  const previousCrew = getMissingCrew(useCrewCalls(previousDay?.id ?? ""), crew);
  const members = getMissingCrew(
    useMembers().map(({ displayName, email }) => ({
      name: displayName || email,
      role: "",
      phone: "",
    })),
    crew,
  );

  function addPeople(people: CrewMember[]): void {
    if (crew.length + people.length > MAX_CREW_PER_SHEET) {
      return toast.error(t("crew.limitReached", { max: MAX_CREW_PER_SHEET }));
    }
    for (const person of people) {
      createRow("crewCalls", { ...person, callSheetId: sheet.id, callTime: sheet.generalCall });
    }
  }

  function createItem(id: string, label: string, people: CrewMember[]): CrewMenuItem {
    return { id, label, disabled: people.length === 0, onSelect: () => addPeople(people) };
  }

  const items = [
    {
      id: "person",
      label: t("crew.addPerson"),
      onSelect: () => openCrewCall(sheet.id, NEW_ROW_ID),
    },
    createItem("members", t("crew.addMembers", { count: members.length }), members),
  ];
  if (!previousDay) return items;
  const label = t("crew.addPrevious", { day: previousDay.title, count: previousCrew.length });
  return [...items, createItem("previous", label, previousCrew)];
}
