import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReorderableShots } from "@/components/shot-list/reorderable-shots";
import { RowColumns } from "@/components/shot-list/row-columns";
import { SceneHeader } from "@/components/shot-list/scene-header";
import { ShotListEmpty } from "@/components/shot-list/shot-list-empty";
import { ShotListTitle } from "@/components/shot-list/shot-list-title";
import { ShotRow } from "@/components/shot-list/shot-row";
import { Text } from "@/components/ui/text";
import { useHasShots } from "@/hooks/use-shots";
import type { ShotListItem } from "@/lib/shot-list/list-items";

function getItemHeight(item: ShotListItem): number {
  if (item.type === "sceneHeader") return 38;
  return item.hasDialogue ? 76 : 58;
}

function renderRow(item: ShotListItem) {
  if (item.type === "sceneHeader") return <SceneHeader sceneId={item.sceneId} />;
  return <ShotRow shotId={item.shotId} />;
}

function ListHeader() {
  const { t } = useTranslation("shots");
  return (
    <View>
      <ShotListTitle />
      <View aria-hidden className="border-border flex-row border-b pt-2.5 pr-13 pb-2">
        <Text variant="label" allowFontScaling={false} className="w-10.5 pl-4">
          {t("column.number")}
        </Text>
        <Text variant="label" allowFontScaling={false} className="w-20.5">
          {t("column.frame")}
        </Text>
        <View className="flex-1">
          <RowColumns
            variant="label"
            shotSize={t("column.shotSize")}
            movement={t("column.movementShort")}
            focalLength={t("column.focalLengthMm")}
            duration={t("column.durationShort")}
          />
        </View>
      </View>
    </View>
  );
}

const LIST_HEADER = <ListHeader />;

/** The phone's list: compact rows under scene headers. */
export function ShotRows() {
  const hasShots = useHasShots();

  if (!hasShots) return <ShotListEmpty header={<ShotListTitle />} />;
  return (
    <ReorderableShots
      hasSceneHeaders
      getItemHeight={getItemHeight}
      renderRow={renderRow}
      header={LIST_HEADER}
    />
  );
}
