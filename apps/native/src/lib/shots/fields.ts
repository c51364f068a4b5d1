import { z } from "zod";

import { countCodePoints } from "@/utils/count-code-points";

export const SHOT_SIZES = ["ECU", "CU", "MCU", "MS", "MLS", "LS", "ELS", "INSERT"] as const;
export const MOVEMENTS = [
  "static",
  "pan",
  "tilt",
  "dolly",
  "truck",
  "zoom",
  "handheld",
  "gimbal",
  "crane",
  "other",
] as const;
export const SHOT_STATUSES = ["draft", "ready", "shot", "dropped"] as const;
export const TIMES_OF_DAY = ["day", "night", "dawn", "dusk"] as const;
export const ASPECT_RATIOS = ["16:9", "9:16", "1:1", "4:3", "4:5", "2.39:1"] as const;

/** In Unicode code points. */
export const SHOT_TEXT_LIMITS = { content: 500, dialogue: 1000, notes: 2000, number: 12 } as const;
export const FOCAL_LENGTH_RANGE_MM = { min: 8, max: 800 } as const;
export const DURATION_RANGE_SEC = { min: 0.5, max: 600 } as const;
export const MAX_TAKES = 99;
export const MAX_IMAGES_PER_SHOT = 6;
export const MAX_SHOTS_PER_PROJECT = 5000;
export const MAX_SCENES_PER_PROJECT = 500;

export function createTextSchema(maxCodePoints: number): z.ZodString {
  return z.string().refine((text) => countCodePoints(text) <= maxCodePoints);
}

export const focalLengthSchema = z
  .int()
  .min(FOCAL_LENGTH_RANGE_MM.min)
  .max(FOCAL_LENGTH_RANGE_MM.max)
  .nullable();

export const durationSchema = z
  .number()
  .min(DURATION_RANGE_SEC.min)
  .max(DURATION_RANGE_SEC.max)
  .multipleOf(0.1);

export const shotValuesSchema = z.object({
  sceneId: z.string().nullable(),
  content: createTextSchema(SHOT_TEXT_LIMITS.content),
  shotSize: z.enum(SHOT_SIZES),
  movement: z.enum(MOVEMENTS),
  focalLengthMm: focalLengthSchema,
  dialogue: createTextSchema(SHOT_TEXT_LIMITS.dialogue),
  durationSec: durationSchema,
  notes: createTextSchema(SHOT_TEXT_LIMITS.notes),
});

export type ShotValues = z.infer<typeof shotValuesSchema>;

export const DEFAULT_SHOT_VALUES: ShotValues = {
  sceneId: null,
  content: "",
  shotSize: "MS",
  movement: "static",
  focalLengthMm: null,
  dialogue: "",
  durationSec: 3,
  notes: "",
};

/** Parses `4.5`, `4,5`, `4.5s`, `35mm` and full-width digits. Blank is null; other text is NaN. */
export function parseNumberInput(text: string): number | null {
  const normalizedText = text.normalize("NFKC").trim().replace(/[,。]/, ".");
  if (normalizedText === "") return null;
  const match = /^(\d+\.?\d*|\.\d+)\s*(?:s|sec|秒|mm|毫米)?$/i.exec(normalizedText);
  return match ? Number(match[1]) : NaN;
}

/** Text of a focal length field to millimetres; blank is null. */
export const focalLengthInputSchema = z
  .string()
  .transform(parseNumberInput)
  .pipe(focalLengthSchema);

/** Text of a duration field to seconds; blank is invalid. */
export const durationInputSchema = z.string().transform(parseNumberInput).pipe(durationSchema);
