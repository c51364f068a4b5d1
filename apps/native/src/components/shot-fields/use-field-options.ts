import { useTranslation } from "react-i18next";

import type { SelectOption } from "@/components/shot-fields/option-select-props";
import { useScenes } from "@/hooks/use-scenes";
import type { Movement, ShotSize } from "@/lib/api/types";
import { formatShortSceneTitle } from "@/lib/format/scene";
import { MOVEMENTS, SHOT_SIZES } from "@/lib/shots/fields";

/** Stands for a null `sceneId`, because option values are strings. */
export const NO_SCENE = "none";

export function getSceneId(optionValue: string): string | null {
  return optionValue === NO_SCENE ? null : optionValue;
}

type FieldOptions = {
  sceneId: SelectOption<string>[];
  shotSize: SelectOption<ShotSize>[];
  movement: SelectOption<Movement>[];
};

export function useFieldOptions(): FieldOptions {
  const { t } = useTranslation(["shots", "film"]);
  const scenes = useScenes();

  return {
    sceneId: [
      { value: NO_SCENE, label: t("noScene", { ns: "film" }) },
      ...scenes.map((scene) => ({ value: scene.id, label: formatShortSceneTitle(scene) })),
    ],
    // The abbreviation comes first in every language, so that typing it selects the size.
    shotSize: SHOT_SIZES.map((value) => ({
      value,
      label: `${value} · ${t(`film:sizeName.${value}`)}`,
    })),
    movement: MOVEMENTS.map((value) => ({ value, label: t(`film:movement.${value}`) })),
  };
}
