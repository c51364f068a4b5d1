import type { Movement, Scene, ShotSize, ShotStatus } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { MOVEMENTS, SHOT_SIZES, SHOT_STATUSES, TIMES_OF_DAY } from "@/lib/shots/fields";

export type ValueLabels = {
  size: Record<ShotSize, string>;
  movement: Record<Movement, string>;
  status: Record<ShotStatus, string>;
  timeOfDay: Record<Scene["timeOfDay"], string>;
  untitledShot: string;
  quoteDialogue: (dialogue: string) => string;
};

function mapToLabels<Value extends string>(
  values: readonly Value[],
  translate: (value: Value) => string,
): Record<Value, string> {
  const entries = values.map((value) => [value, translate(value)]);
  return Object.fromEntries(entries);
}

/** Translates each enumerated value once, because a call to `t` costs more than the rest of a cell. */
export function createValueLabels(language: string): ValueLabels {
  const t = i18n.getFixedT(language, ["film", "board"]);
  return {
    size: mapToLabels(SHOT_SIZES, (value) => t(`size.${value}`)),
    movement: mapToLabels(MOVEMENTS, (value) => t(`movement.${value}`)),
    status: mapToLabels(SHOT_STATUSES, (value) => t(`status.${value}`)),
    timeOfDay: mapToLabels(TIMES_OF_DAY, (value) => t(`timeOfDay.${value}`)),
    untitledShot: t("untitledShot"),
    quoteDialogue: (dialogue) => t("board:quotedDialogue", { dialogue }),
  };
}
