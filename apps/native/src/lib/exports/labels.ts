import type { ExportData, ExportScope } from "@/lib/exports/export-data";
import { formatSceneTitle } from "@/lib/format/scene";
import { i18n } from "@/lib/i18n";
import { calculateTotals } from "@/lib/shots/totals";
import { joinLabels } from "@/utils/join-labels";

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
