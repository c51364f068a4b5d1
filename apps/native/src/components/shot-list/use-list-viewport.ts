import {
  type ComponentRef,
  type RefObject,
  startTransition,
  useDeferredValue,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import {
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
} from "react-native";

import type { ActiveRow } from "@/lib/shot-list/active-row";
import { getRevealOffset, type ItemLayout, type Viewport } from "@/lib/shot-list/list-layout";

// These three are in window heights.
// The headers and toolbars leave the rows about this much of a phone's window.
const INITIAL_AREA_HEIGHT = 0.7;
// Rows mount in groups, because each change of the list is laid out and painted as a whole.
const SCROLL_STEP = 0.7;
const OVERSCAN = 0.75;

/** Offsets are measured from the first row, so they are negative while the header is visible. */
type ListViewport = {
  /** The viewport, and after the first paint a margin above and below it. */
  mountedArea: Viewport;
  getViewport: () => Viewport;
  scrollBy: (distance: number) => void;
  scrollProps: ScrollViewProps & { ref: RefObject<ComponentRef<typeof ScrollView> | null> };
  onHeaderLayout: (event: LayoutChangeEvent) => void;
};

/** Tracks the scroll position, and keeps the active row in view when it is set or the list resizes. */
export function useListViewport(
  activeRow: ActiveRow | null,
  activeLayout: ItemLayout | undefined,
): ListViewport {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const metricsRef = useRef({ scrollOffset: 0, headerHeight: 0, height: 0 });
  const revealedRowRef = useRef<ActiveRow>(null);
  const isAwaitingContentRef = useRef(false);
  const [steppedOffset, setSteppedOffset] = useState(0);
  const windowHeight = useWindowDimensions().height;
  const overscan = OVERSCAN * windowHeight;
  const isFirstPaint = useDeferredValue(false, true);

  function getViewport(): Viewport {
    const { scrollOffset, headerHeight, height } = metricsRef.current;
    return { offset: scrollOffset - headerHeight, height };
  }

  function scrollBy(distance: number): void {
    scrollRef.current?.scrollTo({ y: metricsRef.current.scrollOffset + distance, animated: false });
  }

  function updateMountedArea(): void {
    const { offset } = getViewport();
    const step = SCROLL_STEP * windowHeight;
    const nextOffset = Math.round(offset / step) * step;
    if (nextOffset === steppedOffset) return;
    // While the mounted rows still fill the viewport, the next ones render between frames.
    if (Math.abs(offset - steppedOffset) < overscan)
      startTransition(() => setSteppedOffset(nextOffset));
    else setSteppedOffset(nextOffset);
  }

  function revealActiveRow(): void {
    if (!activeLayout || activeRow?.state === "swiped" || activeRow?.state === "dragged") return;
    const viewport = getViewport();
    const offset = viewport.height > 0 ? getRevealOffset(activeLayout, viewport) : null;
    if (offset !== null) scrollBy(offset - viewport.offset);
  }

  const handleActiveRowChange = useEffectEvent(() => {
    // Effects also run when a hidden tab is shown again, which must keep its scroll position.
    if (activeRow === revealedRowRef.current) return;
    revealedRowRef.current = activeRow;
    isAwaitingContentRef.current = activeRow?.state === "saved";
    revealActiveRow();
  });
  useLayoutEffect(() => handleActiveRowChange(), [activeRow]);

  return {
    mountedArea: isFirstPaint
      ? { offset: 0, height: INITIAL_AREA_HEIGHT * windowHeight }
      : { offset: steppedOffset - overscan, height: windowHeight + 2 * overscan },
    getViewport,
    scrollBy,
    onHeaderLayout: ({ nativeEvent }) => {
      metricsRef.current.headerHeight = nativeEvent.layout.height;
    },
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        metricsRef.current.scrollOffset = nativeEvent.contentOffset.y;
        updateMountedArea();
      },
      onLayout: ({ nativeEvent }) => {
        metricsRef.current.height = nativeEvent.layout.height;
        revealActiveRow();
      },
      // A scroll is clamped to the content size, which may not include the saved row yet.
      onContentSizeChange: () => {
        if (isAwaitingContentRef.current) revealActiveRow();
        isAwaitingContentRef.current = false;
      },
    },
  };
}
