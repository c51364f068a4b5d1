import { z } from "zod";

import type { Scene, ShootDay } from "@/lib/api/types";
import { toWallClockDate } from "@/lib/format/date";
import { addDays } from "@/lib/plan/wall-clock";
import { createTextSchema, TIMES_OF_DAY } from "@/lib/shots/fields";

/** In Unicode code points. */
export const SCENE_TEXT_LIMITS = { number: 12, name: 80, locationNote: 200 } as const;
export const DAY_TEXT_LIMITS = { label: 80 } as const;
export const MAX_DAYS_PER_PROJECT = 365;
export const DATE_RANGE = { min: "1900-01-01", max: "2099-12-31" } as const;

/** The route parameter of an editor that creates its row. */
export const NEW_ROW_ID = "new";
/** The route parameter of the group of shots that have no scene. */
export const NO_SCENE_ID = "none";

export const sceneSchema = z.object({
  number: createTextSchema(SCENE_TEXT_LIMITS.number).trim().min(1),
  name: createTextSchema(SCENE_TEXT_LIMITS.name).trim(),
  locationNote: createTextSchema(SCENE_TEXT_LIMITS.locationNote).trim(),
  timeOfDay: z.enum(TIMES_OF_DAY),
  shootDayId: z.string().nullable(),
});

export const daySchema = z.object({
  label: createTextSchema(DAY_TEXT_LIMITS.label).trim(),
  date: z.iso.date().nullable(),
});

export type SceneValues = z.infer<typeof sceneSchema>;
export type DayValues = z.infer<typeof daySchema>;

/** A new scene takes the integer after the highest scene number. */
export function getNewSceneValues(scenes: readonly Scene[]): SceneValues {
  const highestNumber = Math.max(0, ...scenes.map(({ number }) => parseInt(number, 10) || 0));
  const number = String(highestNumber + 1);
  return { number, name: "", locationNote: "", timeOfDay: "day", shootDayId: null };
}

/** A new day follows the latest dated one, and is never before tomorrow. */
export function getNewDayValues(days: readonly ShootDay[]): DayValues {
  const latestDate = days.reduce(
    (latest, { date }) => (date && date > latest ? date : latest),
    toWallClockDate(new Date()),
  );
  return { label: "", date: addDays(latestDate, 1) };
}
