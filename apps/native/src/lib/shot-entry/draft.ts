import type { TFunction } from "i18next";
import { z } from "zod";

import { parseFieldText } from "@/lib/shot-entry/text-fields";
import { DEFAULT_SHOT_VALUES, MOVEMENTS, SHOT_SIZES, type ShotValues } from "@/lib/shots/fields";

export const ENTRY_TEXT_FIELDS = ["content", "focalLengthMm", "dialogue", "durationSec"] as const;
export type EntryTextField = (typeof ENTRY_TEXT_FIELDS)[number];

/** The entry row as typed. A blank text field stands for its default value. */
export const entryDraftSchema = z.object({
  /** Null appends to the list. */
  afterShotId: z.string().nullable(),
  sceneId: z.string().nullable(),
  shotSize: z.enum(SHOT_SIZES),
  /** False while `shotSize` is only inherited. */
  isSizeChosen: z.boolean(),
  movement: z.enum(MOVEMENTS),
  content: z.string(),
  focalLengthMm: z.string(),
  dialogue: z.string(),
  durationSec: z.string(),
});

export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** Returns an untouched row that inherits the scene and shot size of `previousShot`. */
export function createDraft(
  previousShot: Pick<ShotValues, "sceneId" | "shotSize"> = DEFAULT_SHOT_VALUES,
  afterShotId: string | null = null,
): EntryDraft {
  return {
    afterShotId,
    sceneId: previousShot.sceneId,
    shotSize: previousShot.shotSize,
    isSizeChosen: false,
    movement: DEFAULT_SHOT_VALUES.movement,
    content: "",
    focalLengthMm: "",
    dialogue: "",
    durationSec: "",
  };
}

function getFilledFields(draft: EntryDraft): EntryTextField[] {
  return ENTRY_TEXT_FIELDS.filter((field) => draft[field].trim() !== "");
}

/** Choosing a scene does not touch the row: it sets where the following shots belong. */
export function isDraftTouched(draft: EntryDraft): boolean {
  return (
    draft.isSizeChosen ||
    draft.movement !== DEFAULT_SHOT_VALUES.movement ||
    getFilledFields(draft).length > 0
  );
}

export type DraftError = { field: EntryTextField; message: string };

export function parseDraft(
  draft: EntryDraft,
  t: TFunction<"shots">,
): { values: ShotValues; errors: DraftError[] } {
  const { sceneId, shotSize, movement } = draft;
  const values = { ...DEFAULT_SHOT_VALUES, sceneId, shotSize, movement };
  const errors: DraftError[] = [];

  for (const field of getFilledFields(draft)) {
    const parsedField = parseFieldText(field, draft[field], t);
    if (parsedField.values) Object.assign(values, parsedField.values);
    else errors.push({ field, message: parsedField.error });
  }
  return { values, errors };
}
