import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PreviewShotRow } from "@/components/imports/preview-shot-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { ImportPreview, ImportWarning } from "@/lib/imports/import-api";
import { joinLabels } from "@/utils/join-labels";

type PreviewShotListProps = { preview: ImportPreview; header: ReactNode };

export function PreviewShotList({ preview, header }: PreviewShotListProps) {
  const { t } = useTranslation(["imports", "film"]);
  const [filter, setFilter] = useState<"all" | "warnings">("all");

  const allRows = preview.shots.map((shot) => ({ shot, warnings: [] as ImportWarning[] }));
  for (const warning of preview.warnings) allRows[warning.shotIndex].warnings.push(warning);
  const warningRows = allRows.filter((row) => row.warnings.length > 0);
  const rows = filter === "warnings" && warningRows.length > 0 ? warningRows : allRows;

  const getSceneTitle = (rowIndex: number): string | null => {
    const { sceneIndex } = rows[rowIndex].shot;
    if (sceneIndex === (rows[rowIndex - 1]?.shot.sceneIndex ?? null)) return null;
    if (sceneIndex === null) return t("film:noScene");
    const { number, name } = preview.scenes[sceneIndex];
    return joinLabels([number && t("film:sceneTitle", { number }), name]);
  };

  return (
    <FlashList
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <PreviewShotRow {...item} sceneTitle={getSceneTitle(index)} />
      )}
      ListHeaderComponent={
        <View className="gap-4 px-4 pt-3 pb-3">
          {header}
          {warningRows.length > 0 && (
            <SegmentedControl
              value={filter}
              onChange={setFilter}
              options={[
                { value: "all", label: t("film:shotCount", { count: allRows.length }) },
                { value: "warnings", label: t("toCheck", { count: warningRows.length }) },
              ]}
            />
          )}
        </View>
      }
    />
  );
}
