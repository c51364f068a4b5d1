import { type ReactElement, useRef, useState } from "react";
import { type FlatList, Platform, useWindowDimensions, View } from "react-native";
import { LinearTransition } from "react-native-reanimated";
import ReorderableList from "react-native-reorderable-list";

import { SwipeScrollView } from "@/components/shot-list/swipe-scroll-view";
import { useListViewport } from "@/components/shot-list/use-list-viewport";
import { useShotDrag } from "@/components/shot-list/use-shot-drag";
import { MAX_FONT_SCALE } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import { getItemKey, type ShotListItem } from "@/lib/shot-list/list-items";
import { buildItemLayouts } from "@/lib/shot-list/list-layout";

const ROW_TRANSITION = Platform.OS === "web" ? undefined : LinearTransition.duration(200);

// ReorderableList records each cell's offset in onLayout, which a browser does not fire when a cell
// only moves. There the index is part of the key, so that a moved cell is measured again.
function getCellKey(item: ShotListItem, index: number): string {
  return Platform.OS === "web" ? `${getItemKey(item)}:${index}` : getItemKey(item);
}

type ReorderableShotsProps = {
  items: ShotListItem[];
  /** At the default text size. Known heights let the list jump to any row without measuring. */
  getItemHeight: (item: ShotListItem) => number;
  renderRow: (item: ShotListItem, height: number) => ReactElement;
  header?: ReactElement;
};

/** The virtualized list behind the phone rows and the table, with drag and swipe. */
export function ReorderableShots({
  items,
  getItemHeight,
  renderRow,
  header,
}: ReorderableShotsProps) {
  const { canEdit } = usePermissions();
  const { fontScale } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const listRef = useRef<FlatList<ShotListItem>>(null);

  const heightScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const getScaledHeight = (item: ShotListItem) => Math.round(getItemHeight(item) * heightScale);
  const layouts = buildItemLayouts(items.map(getScaledHeight), headerHeight);
  const scrollProps = useListViewport(listRef, items, layouts);
  const dragProps = useShotDrag(items);

  function getShotIdAt(y: number): string | undefined {
    const layout = layouts.find(({ offset, length }) => y >= offset && y < offset + length);
    const item = layout && items[layout.index];
    return item?.type === "shot" ? item.shotId : undefined;
  }

  return (
    <ReorderableList
      ref={listRef}
      testID="shot-list"
      data={items}
      keyExtractor={getCellKey}
      getItemLayout={(_items, index) => layouts[index]}
      renderItem={({ item }) => renderRow(item, getScaledHeight(item))}
      ListHeaderComponent={
        header && (
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
        )
      }
      renderScrollComponent={(props) => (
        <SwipeScrollView {...props} isEnabled={canEdit} getShotIdAt={getShotIdAt} />
      )}
      initialNumToRender={12}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      dragEnabled={canEdit}
      itemLayoutAnimation={ROW_TRANSITION}
      {...scrollProps}
      {...dragProps}
    />
  );
}
