import { useAtomValue } from "jotai";
import { type RefObject, useLayoutEffect, useEffectEvent, useRef } from "react";
import type { FlatList, FlatListProps } from "react-native";
import { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";

import { activeRowAtom } from "@/lib/shot-list/active-row";
import type { ShotListItem } from "@/lib/shot-list/list-items";
import { getRevealOffset, type ItemLayout } from "@/lib/shot-list/list-layout";

type ScrollProps = Pick<FlatListProps<ShotListItem>, "onLayout" | "onContentSizeChange"> & {
  onScroll: ReturnType<typeof useAnimatedScrollHandler>;
};

/** Keeps the active row in view: when it is set, and when the keyboard or a toolbar resizes the list. */
export function useListViewport(
  listRef: RefObject<FlatList<ShotListItem> | null>,
  items: readonly ShotListItem[],
  layouts: readonly ItemLayout[],
): ScrollProps {
  const activeRow = useAtomValue(activeRowAtom);
  const scrollOffset = useSharedValue(0);
  const viewportHeightRef = useRef(0);
  const isAwaitingContentRef = useRef(false);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function revealActiveRow(): void {
    if (!activeRow || activeRow.state === "swiped" || activeRow.state === "dragged") return;
    const index = items.findLastIndex((item) => item.shotId === activeRow.shotId);
    if (index === -1 || viewportHeightRef.current === 0) return;

    const offset = getRevealOffset(layouts[index], {
      offset: scrollOffset.get(),
      height: viewportHeightRef.current,
    });
    if (offset !== null) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  const handleActiveRowChange = useEffectEvent(() => {
    isAwaitingContentRef.current = activeRow?.state === "saved";
    revealActiveRow();
  });
  useLayoutEffect(() => handleActiveRowChange(), [activeRow]);

  return {
    onScroll,
    onLayout: ({ nativeEvent }) => {
      viewportHeightRef.current = nativeEvent.layout.height;
      revealActiveRow();
    },
    // A scroll is clamped to the content size, which may not include the saved row yet.
    onContentSizeChange: () => {
      if (isAwaitingContentRef.current) revealActiveRow();
      isAwaitingContentRef.current = false;
    },
  };
}
