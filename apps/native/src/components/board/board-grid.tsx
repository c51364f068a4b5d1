import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BoardCard } from "@/components/board/board-card";
import { BoardHeader } from "@/components/board/board-header";
import { GridCell } from "@/components/board/grid-cell";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { getColumnCount, GRID_GAP } from "@/lib/board/grid";

export function BoardGrid({ shotIds }: { shotIds: readonly string[] }) {
  const [{ width }, handleLayout] = useLayoutSize();
  const insets = useSafeAreaInsets();
  const columnCount = getColumnCount(width);

  return (
    <View testID="board-grid" className="flex-1" onLayout={handleLayout}>
      <FlashList
        data={shotIds}
        numColumns={columnCount}
        keyExtractor={(shotId) => shotId}
        renderItem={({ item, index }) => (
          <GridCell index={index} columnCount={columnCount}>
            <BoardCard shotId={item} />
          </GridCell>
        )}
        ListHeaderComponent={BoardHeader}
        contentContainerStyle={{ paddingBottom: insets.bottom + GRID_GAP }}
      />
    </View>
  );
}
