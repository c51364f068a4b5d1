import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import { GridCell } from "@/components/board/grid-cell";
import { JumpTile } from "@/components/on-set/jump-tile";
import { OnSetEmptyState } from "@/components/on-set/on-set-empty-state";
import { useLayoutSize } from "@/hooks/use-layout-size";
import type { OnSetRun } from "@/hooks/use-on-set-run";

const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_WIDTH = 180;
// The first rows are visible without scrolling.
const VISIBLE_ROW_COUNT = 2;

interface JumpGridProps {
  run: OnSetRun;
  onSelect: (shotId: string) => void;
}

export function JumpGrid({ run, onSelect }: JumpGridProps) {
  const [{ width }, handleLayout] = useLayoutSize();
  const columnCount = Math.max(Math.floor(width / TARGET_TILE_WIDTH), MIN_COLUMN_COUNT);
  const currentIndex = run.shots.findIndex((shot) => shot.id === run.currentShotId);

  if (run.shots.length === 0) return <OnSetEmptyState run={run} />;
  return (
    <View testID="jump-grid" className="mt-2 flex-1" onLayout={handleLayout}>
      <FlashList
        data={run.shots}
        numColumns={columnCount}
        keyExtractor={(shot) => shot.id}
        initialScrollIndex={
          currentIndex >= columnCount * VISIBLE_ROW_COUNT ? currentIndex - columnCount : undefined
        }
        renderItem={({ item, index }) => (
          <GridCell index={index} columnCount={columnCount}>
            <JumpTile
              shotId={item.id}
              isCurrent={item.id === run.currentShotId}
              onPress={onSelect}
            />
          </GridCell>
        )}
      />
    </View>
  );
}
