import { useAtomValue } from "jotai";
import { type ReactElement, type Ref, useImperativeHandle } from "react";
import { ScrollView, View } from "react-native";

import { RowContainer } from "@/components/shot-list/row-container";
import { useListViewport } from "@/components/shot-list/use-list-viewport";
import { useFontScale } from "@/components/ui/text";
import { useListItems } from "@/hooks/use-list-items";
import { activeRowAtom, dropIndexAtom } from "@/lib/shot-list/active-row";
import { findShotIndex, getItemKey, type ShotListItem } from "@/lib/shot-list/list-items";
import {
  buildItemLayouts,
  findIndexAt,
  getMountedIndexes,
  getShiftedOffset,
  getTotalLength,
} from "@/lib/shot-list/list-layout";

// The share of a row's height that grows with the text size. Padding and images do not.
const TEXT_HEIGHT_FRACTION = 0.6;

/** `top` is measured from the top of the list's viewport, as is each `y` of RowWindowHandle. */
export type ShotRowFrame = { item: ShotListItem; top: number; height: number };

export type RowWindowHandle = {
  items: readonly ShotListItem[];
  findNearestIndex: (y: number) => number;
  findShotRow: (y: number) => ShotRowFrame | undefined;
  getViewportHeight: () => number;
  scrollBy: (distance: number) => void;
};

export type RowWindowProps = {
  ref: Ref<RowWindowHandle>;
  hasSceneHeaders: boolean;
  /** At the default text size. */
  getItemHeight: (item: ShotListItem) => number;
  /** Must return an element that fills its parent. */
  renderRow: (item: ShotListItem) => ReactElement;
  header?: ReactElement;
};

/**
 * Mounts the rows near the viewport. Their heights are known, so a new shot renders one row and
 * measures nothing. FlatList renders every mounted cell again, and FlashList measures each.
 */
export function RowWindow({
  ref,
  hasSceneHeaders,
  getItemHeight,
  renderRow,
  header,
}: RowWindowProps) {
  const items = useListItems({ hasSceneHeaders });
  const activeRow = useAtomValue(activeRowAtom);
  const dropIndex = useAtomValue(dropIndexAtom);
  const heightScale = 1 + (useFontScale() - 1) * TEXT_HEIGHT_FRACTION;

  const layouts = buildItemLayouts(
    items.map((item) => Math.round(getItemHeight(item) * heightScale)),
  );
  const activeIndex = findShotIndex(items, activeRow?.shotId);
  const { mountedArea, getViewport, scrollBy, scrollProps, onHeaderLayout } = useListViewport(
    activeRow,
    layouts[activeIndex],
  );
  const move = {
    from: activeIndex,
    to: activeIndex === -1 ? -1 : Math.min(dropIndex ?? activeIndex, items.length - 1),
  };

  useImperativeHandle(ref, () => {
    const findNearestIndex = (y: number) => findIndexAt(layouts, getViewport().offset + y);

    function findShotRow(y: number): ShotRowFrame | undefined {
      const index = findNearestIndex(y);
      if (items[index]?.type !== "shot") return undefined;
      const top = layouts[index].offset - getViewport().offset;
      const height = layouts[index].length;
      return y >= top && y < top + height ? { item: items[index], top, height } : undefined;
    }

    const getViewportHeight = () => getViewport().height;
    return { items, findNearestIndex, findShotRow, getViewportHeight, scrollBy };
  });

  return (
    <ScrollView
      testID="shot-list"
      keyboardShouldPersistTaps="handled"
      className="web:touch-pan-y"
      {...scrollProps}
    >
      <View onLayout={onHeaderLayout}>{header}</View>
      <View style={{ height: getTotalLength(layouts) }}>
        {/* The active row stays mounted, because it may hold the focus or the finger. */}
        {getMountedIndexes(layouts, mountedArea, activeIndex).map((index) => (
          <RowContainer
            key={getItemKey(items[index])}
            item={items[index]}
            top={getShiftedOffset(layouts, index, move)}
            height={layouts[index].length}
            state={index === activeIndex ? activeRow?.state : undefined}
            renderRow={renderRow}
          />
        ))}
      </View>
    </ScrollView>
  );
}
