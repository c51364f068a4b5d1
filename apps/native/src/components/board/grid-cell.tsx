import type { ReactNode } from "react";
import { View } from "react-native";

import { GRID_GAP, GRID_GUTTER } from "@/lib/board/grid";

interface GridCellProps {
  index: number;
  columnCount: number;
  children: ReactNode;
}

/** FlashList divides its width evenly, so each cell's padding makes the gutters and the gaps. */
export function GridCell({ index, columnCount, children }: GridCellProps) {
  const column = index % columnCount;
  const step = (2 * GRID_GUTTER - GRID_GAP) / columnCount;
  const getPadding = (columnsFromEdge: number) => Math.max(GRID_GUTTER - columnsFromEdge * step, 0);

  return (
    <View
      className="grow"
      style={{
        paddingLeft: getPadding(column),
        paddingRight: getPadding(columnCount - 1 - column),
        paddingBottom: GRID_GAP,
      }}
    >
      {children}
    </View>
  );
}
