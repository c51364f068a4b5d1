import { FlashList } from "@shopify/flash-list";
import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { SceneHeading } from "@/components/share/scene-heading";
import { PageColumn } from "@/components/share/share-page-frame";
import { SharedBoardHeader } from "@/components/share/shared-board-header";
import { SharedCard } from "@/components/share/shared-card";
import type { SharedStoryboardProps } from "@/components/share/shared-frame";
import { EmptyState } from "@/components/ui/empty-state";
import { GRID_GAP, GRID_GUTTER } from "@/lib/board/grid";
import { buildPageRows, getPageColumnCount, type PageRow } from "@/lib/share/page-rows";

const NARROW_COLUMN_WIDTH = 260;
const ROW_STYLE = { gap: GRID_GAP, paddingHorizontal: GRID_GUTTER, paddingBottom: GRID_GAP };

export function SharedBoard({ token, storyboard }: SharedStoryboardProps) {
  const { t } = useTranslation("share");
  const { aspectRatio } = storyboard;
  const { width } = useWindowDimensions();
  const columnCount = getPageColumnCount(width, aspectRatio);
  const isNarrow = width / columnCount < NARROW_COLUMN_WIDTH;

  function playFromShot(shotId: string) {
    router.push({ pathname: "/share/[token]", params: { token, play: shotId } });
  }

  function renderRow(row: PageRow) {
    if (row.type === "heading") return <SceneHeading scene={row.scene} />;
    // Empty cells keep the cards of a short row at their width.
    const cells = Array.from({ length: columnCount }, (_, index) => row.shots.at(index));
    return (
      <View className="flex-row" style={ROW_STYLE}>
        {cells.map((shot, index) => (
          <View key={index} className="flex-1">
            {shot && (
              <SharedCard token={token} shot={shot} aspectRatio={aspectRatio} isNarrow={isNarrow} />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={buildPageRows(storyboard, columnCount)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <PageColumn>{renderRow(item)}</PageColumn>}
      ListHeaderComponent={
        <PageColumn>
          <SharedBoardHeader token={token} storyboard={storyboard} onPlay={playFromShot} />
        </PageColumn>
      }
      ListEmptyComponent={
        <EmptyState
          icon={IconLayoutGrid}
          title={t("page.emptyTitle")}
          message={t("page.emptyMessage")}
        />
      }
      contentContainerStyle={{ paddingBottom: 32 }}
    />
  );
}
