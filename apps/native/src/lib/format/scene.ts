import type { Scene } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { joinLabels } from "@/utils/join-labels";

type NamedScene = Pick<Scene, "number" | "name">;

function formatSceneNumber(scene: NamedScene | null, language: string): string {
  const t = i18n.getFixedT(language, "film");
  return scene ? t("sceneTitle", { number: scene.number }) : t("noScene");
}

/** Returns "Scene 1 · The Pier", or "No scene" for null. */
export function formatSceneTitle(scene: NamedScene | null, language: string): string {
  return joinLabels([formatSceneNumber(scene, language), scene?.name]);
}

/** Returns "The Pier", "Scene 1" if `name` is empty, or "No scene" for null. */
export function formatSceneName(scene: NamedScene | null, language: string): string {
  return scene?.name || formatSceneNumber(scene, language);
}

/** Returns "1 The Pier", for a narrow field. */
export function formatShortSceneTitle(scene: NamedScene): string {
  return `${scene.number} ${scene.name}`.trim();
}

/** Returns "Pier 4 · Dusk". */
export function formatSceneDetail(
  scene: Pick<Scene, "locationNote" | "timeOfDay">,
  language: string,
): string {
  const t = i18n.getFixedT(language, "film");
  return joinLabels([scene.locationNote, t(`timeOfDay.${scene.timeOfDay}`)]);
}
