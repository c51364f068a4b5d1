import type { TFunction } from "i18next";

import type { Shot } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import {
  DURATION_RANGE_SEC,
  durationInputSchema,
  FOCAL_LENGTH_RANGE_MM,
  focalLengthInputSchema,
  SHOT_TEXT_LIMITS,
} from "@/lib/shots/fields";
import { countCodePoints } from "@/utils/count-code-points";

/** The shot fields that are edited by typing. */
export type ShotTextField =
  | "content"
  | "dialogue"
  | "notes"
  | "number"
  | "focalLengthMm"
  | "durationSec";

export type ParsedField =
  | { values: Partial<Pick<Shot, ShotTextField>>; error?: undefined }
  | { values?: undefined; error: string };

/** Converts typed `text` to the value of `field`, or to a localized message that states the limit. */
export function parseFieldText(
  field: ShotTextField,
  text: string,
  t: TFunction<"shots">,
): ParsedField {
  if (field === "focalLengthMm") {
    const { success, data } = focalLengthInputSchema.safeParse(text);
    if (success) return { values: { focalLengthMm: data } };
    return { error: t("invalid.focalLengthMm", FOCAL_LENGTH_RANGE_MM) };
  }

  if (field === "durationSec") {
    const { success, data } = durationInputSchema.safeParse(text);
    if (success) return { values: { durationSec: data } };
    return { error: t("invalid.durationSec", DURATION_RANGE_SEC) };
  }

  const value = text.trim();
  const length = countCodePoints(value);
  const limit = SHOT_TEXT_LIMITS[field];
  if (length > limit) return { error: t("invalid.tooLong", { length, limit }) };
  return { values: { [field]: value } };
}

/** Like `parseFieldText`, and also rejects a blank number and one that is in `otherNumbers`. */
export function parseShotNumber(
  text: string,
  otherNumbers: readonly string[],
  t: TFunction<"shots">,
): ParsedField {
  const number = text.normalize("NFKC").trim().toUpperCase();
  if (number === "") return { error: t("invalid.numberBlank") };
  // The server derives later numbers from the leading digits, and accepts at most six.
  if (/^\d{7}/.test(number)) return { error: t("invalid.numberTooLarge") };
  if (otherNumbers.some((otherNumber) => otherNumber.toUpperCase() === number)) {
    return { error: t("invalid.numberTaken", { number }) };
  }
  return parseFieldText("number", number, t);
}

export function formatFieldText(shot: Pick<Shot, ShotTextField>, field: ShotTextField): string {
  if (field === "durationSec") return formatDuration(shot.durationSec);
  if (field === "focalLengthMm") return formatFocalLength(shot.focalLengthMm);
  return shot[field] ?? "";
}
