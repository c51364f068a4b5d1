import type { CallSheet, CrewCall, Project, Scene, ShootDay } from "@/lib/api/types";
import type { Conditions } from "@/lib/call-sheets/weather-status";
import { groupShotsByScene } from "@/lib/plan/scene-shots";
import { getMinuteOffset } from "@/lib/plan/wall-clock";
import { calculateTotals, type Totals } from "@/lib/shots/totals";
import type { ProjectSnapshot } from "@/lib/sync/project-snapshot";

// A call sheet is sent to phones, so the strip of images must stay small.
const MAX_FRAME_COUNT = 42;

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
  // Relative to the general call, so that 00:30 follows 23:00 on a night shoot.
  const getCallOffset = ({ callTime }: CrewCall) => getMinuteOffset(sheet.generalCall, callTime);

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
