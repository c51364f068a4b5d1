import type { CallSheet, CrewCall, Project, Scene, ShootDay } from "@/lib/api/types";
import type { Conditions } from "@/lib/call-sheets/weather-status";
import { groupShotsByScene } from "@/lib/plan/scene-shots";
import { addMinutes, getMinutesUntil } from "@/lib/plan/wall-clock";
import { calculateTotals, type Totals } from "@/lib/shots/totals";
import type { ProjectSnapshot } from "@/lib/sync/project-snapshot";

// A call sheet is sent to phones, so the strip of images must stay small.
const MAX_FRAME_COUNT = 42;
// Crew is listed from this long before the general call, so that 00:30 follows 23:00 at night.
const MAX_PRE_CALL_MINUTES = 8 * 60;

export type CallSheetSource = {
  snapshot: ProjectSnapshot;
  dayId: string;
  conditions: Conditions;
  language: string;
};

export type CallSheetData = {
  project: Project;
  day: ShootDay;
  dayIndex: number;
  dayCount: number;
  sheet: CallSheet;
  conditions: Conditions;
  scenes: (Scene & { totals: Totals })[];
  crew: CrewCall[];
  shots: ProjectSnapshot["shots"];
  omittedShotCount: number;
};

export function getCallSheetData({ snapshot, dayId, conditions }: CallSheetSource): CallSheetData {
  const { project, shootDays } = snapshot;
  const dayIndex = shootDays.findIndex(({ id }) => id === dayId);
  const sheet = snapshot.callSheets.find(({ id }) => id === dayId);
  if (!sheet) throw new Error(`Shoot day ${dayId} has no call sheet.`);

  const scenes = snapshot.scenes.filter(({ shootDayId }) => shootDayId === dayId);
  const shotsByScene = groupShotsByScene(snapshot.shots, scenes);
  const getShots = (scene: Scene) => shotsByScene.get(scene.id) ?? [];
  const shots = scenes.flatMap(getShots).filter(({ status }) => status !== "dropped");
  const earliestCall = addMinutes(sheet.generalCall, -MAX_PRE_CALL_MINUTES);
  const getCallOffset = ({ callTime }: CrewCall) => getMinutesUntil(earliestCall, callTime);

  return {
    project,
    day: shootDays[dayIndex],
    dayIndex,
    dayCount: shootDays.length,
    sheet,
    conditions,
    scenes: scenes.map((scene) => ({ ...scene, totals: calculateTotals(getShots(scene)) })),
    crew: snapshot.crewCalls
      .filter(({ callSheetId }) => callSheetId === sheet.id)
      .sort((first, second) => getCallOffset(first) - getCallOffset(second)),
    shots: shots.slice(0, MAX_FRAME_COUNT),
    omittedShotCount: Math.max(0, shots.length - MAX_FRAME_COUNT),
  };
}
