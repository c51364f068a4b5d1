import { useStore } from "jotai";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import type { ViewStyle } from "react-native";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import { type AnimatedStyle, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { RowWindowHandle, ShotRowFrame } from "@/components/shot-list/row-window";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useTouchDragGuard } from "@/hooks/use-touch-drag-guard";
import { activeRowAtom, dropIndexAtom } from "@/lib/shot-list/active-row";
import { getAutoScrollStep } from "@/lib/shot-list/auto-scroll";
import { findShotIndex } from "@/lib/shot-list/list-items";
import { getDragTarget } from "@/lib/shot-list/move-target";
import { haptics } from "@/utils/haptics";

export const DRAG_DELAY_MS = 300;
const STEP_INTERVAL_MS = 16;

type ShotDrag = {
  dragGesture: PanGesture;
  /** The row as it was when lifted. `dragStyle` moves it with the finger. */
  draggedRow: ShotRowFrame | null;
  dragStyle: AnimatedStyle<ViewStyle>;
};

/** Dragging a row moves its shot. A row that is released where it was lifted becomes selected. */
export function useShotDrag(
  listRef: RefObject<RowWindowHandle | null>,
  handleWidth: number | undefined,
): ShotDrag {
  const { canEdit } = usePermissions();
  const { moveShot } = useProjectActions();
  const store = useStore();
  const [draggedRow, setDraggedRow] = useState<ShotRowFrame | null>(null);
  // The gesture can end before the render that its start scheduled.
  const draggedRowRef = useRef<ShotRowFrame>(undefined);
  const startY = useSharedValue(0);
  const currentY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: currentY.get() - startY.get() }, { scale: 1.02 }],
  }));
  useTouchDragGuard(() => draggedRowRef.current !== undefined);

  function findDropIndex(list: RowWindowHandle, { top, height }: ShotRowFrame): number {
    return list.findNearestIndex(top + height / 2 + currentY.get() - startY.get());
  }

  function startDrag(): void {
    const list = listRef.current;
    const row = list?.findShotRow(startY.get());
    if (!list || !row) return;
    draggedRowRef.current = row;
    setDraggedRow(row);
    store.set(activeRowAtom, { shotId: row.item.shotId, state: "dragged" });
    store.set(dropIndexAtom, findDropIndex(list, row));
    haptics.selection();
  }

  function finishDrag(isCanceled: boolean): void {
    const list = listRef.current;
    const row = draggedRowRef.current;
    if (!row) return;
    draggedRowRef.current = undefined;
    setDraggedRow(null);
    store.set(activeRowAtom, null);
    store.set(dropIndexAtom, null);

    // Another member may have moved or deleted the shot during the drag.
    const { shotId } = row.item;
    const from = list ? findShotIndex(list.items, shotId) : -1;
    if (isCanceled || !list || from === -1) return;
    const to = findDropIndex(list, row);
    if (to !== from) moveShot(shotId, getDragTarget(list.items, from, to));
    store.set(activeRowAtom, { shotId, state: to === from ? "selected" : "saved" });
  }

  const advanceDrag = useEffectEvent(() => {
    const list = listRef.current;
    const row = draggedRowRef.current;
    if (!list || !row) return;
    const distance = getAutoScrollStep(startY.get(), currentY.get(), list.getViewportHeight());
    if (distance !== 0) list.scrollBy(distance);

    const dropIndex = findDropIndex(list, row);
    if (dropIndex !== store.get(dropIndexAtom)) haptics.selection();
    store.set(dropIndexAtom, dropIndex);
  });

  useEffect(() => {
    if (!draggedRow) return;
    const timer = setInterval(() => advanceDrag(), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedRow]);

  // A gesture does not end when its tab is hidden or unmounted.
  const cancelDrag = useEffectEvent(() => finishDrag(true));
  useEffect(() => () => cancelDrag(), []);

  const hasHandle = handleWidth !== undefined;
  const dragGesture = usePanGesture({
    testID: "shot-drag",
    enabled: canEdit,
    // iOS treats 0 as a delay: it would activate on touch down and ignore `minDistance`.
    activateAfterLongPress: hasHandle ? undefined : DRAG_DELAY_MS,
    hitSlop: hasHandle ? { left: 0, width: handleWidth } : undefined,
    // Below the distance at which the list starts to scroll.
    minDistance: hasHandle ? 2 : undefined,
    onBegin: (event) => {
      "worklet";
      startY.set(event.y);
      currentY.set(event.y);
    },
    onActivate: () => {
      "worklet";
      scheduleOnRN(startDrag);
    },
    onUpdate: (event) => {
      "worklet";
      currentY.set(event.y);
    },
    onDeactivate: (event) => {
      "worklet";
      scheduleOnRN(finishDrag, event.canceled);
    },
  });

  return { dragGesture, draggedRow, dragStyle };
}
