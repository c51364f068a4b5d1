import { useProjectAtom } from "@/hooks/use-project-data";
import type { CallSheet, CrewCall, ShootDay } from "@/lib/api/types";

export function useShootDays(): ShootDay[] {
  return useProjectAtom((atoms) => atoms.tables.shootDays.list);
}

/** Leaves out the sheets of deleted days. */
export function useCallSheets(): CallSheet[] {
  return useProjectAtom((atoms) => atoms.callSheets);
}

export function useCallSheet(dayId: string): CallSheet | undefined {
  return useCallSheets().find(({ shootDayId }) => shootDayId === dayId);
}

export function useCrewCalls(callSheetId: string): CrewCall[] {
  return useProjectAtom((atoms) => atoms.getCrewCalls(callSheetId));
}
