import type { Scene } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

/** Returns the scene's name, or "Scene 2" when it has none. */
export function getSceneLabel(scene: Pick<Scene, "name" | "number">, language: string): string {
  return scene.name || i18n.getFixedT(language, "film")("sceneTitle", { number: scene.number });
}
