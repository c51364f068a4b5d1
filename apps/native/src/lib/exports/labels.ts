import type { Scene } from "@/lib/api/types";
import type { ExportData, ExportScope } from "@/lib/exports/export-data";
import { i18n } from "@/lib/i18n";
import { calculateTotals } from "@/lib/shots/totals";

const joinLabels = (labels: (string | false)[]): string => labels.filter(Boolean).join(" · ");

/** Returns a label such as "Scene 1 · The Pier". */
export function formatSceneTitle(scene: Scene | null, language: string): string {
  const t = i18n.getFixedT(language, "film");
  if (!scene) return t("noScene");
  return joinLabels([t("sceneTitle", { number: scene.number }), scene.name]);
}

/** Returns a label such as "Pier 4 · Dusk". */
export function formatSceneDetail(scene: Scene | null, language: string): string {
  const t = i18n.getFixedT(language, "film");
  return scene ? joinLabels([scene.locationNote, t(`timeOfDay.${scene.timeOfDay}`)]) : "";
}

/** Returns a label such as "4 scenes · 13 shots · 1 dropped · 16:9". */
export function formatExportSummary({ project, shots }: ExportData, language: string): string {
  const t = i18n.getFixedT(language, ["exports", "film"]);
  const { shotCount, droppedCount } = calculateTotals(shots);
  const sceneCount = new Set(shots.flatMap((shot) => shot.sceneId ?? [])).size;
  return joinLabels([
    sceneCount > 0 && t("sceneCount", { count: sceneCount }),
    t("film:shotCount", { count: shotCount }),
    droppedCount > 0 && t("droppedCount", { count: droppedCount }),
    project.aspectRatio,
  ]);
}

export function formatFileStem(
  { project, shots }: ExportData,
  scope: ExportScope,
  language: string,
): string {
  if (scope.kind === "all") return project.title;
  return `${project.title} - ${formatSceneTitle(shots[0].scene, language)}`;
}
