import { useSetAtom, useStore } from "jotai";
import { useEffect, useMemo, useRef } from "react";
import type { ReorderableListProps } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { useProjectActions } from "@/hooks/use-project-actions";
import { useReorderGesture } from "@/hooks/use-reorder-gesture";
import { useTouchDragGuard } from "@/hooks/use-touch-drag-guard";
import { activeRowAtom } from "@/lib/shot-list/active-row";
import type { ShotListItem } from "@/lib/shot-list/list-items";
import { getDragTarget } from "@/lib/shot-list/move-target";
import { haptics } from "@/utils/haptics";

const DRAGGED_CELL_STYLE = { opacity: 1, transform: [{ scale: 1.02 }] };

type DragProps = Pick<
  ReorderableListProps<ShotListItem>,
  "panGesture" | "cellAnimations" | "onDragStart" | "onDragEnd" | "onIndexChange" | "onReorder"
>;

/** Returns the list's drag props. A row that is released where it was lifted becomes selected. */
export function useShotDrag(items: readonly ShotListItem[]): DragProps {
  const { moveShot } = useProjectActions();
  const setActiveRow = useSetAtom(activeRowAtom);
  const panGesture = useReorderGesture();
  const store = useStore();
  useTouchDragGuard(() => store.get(activeRowAtom)?.state === "dragged");

  // A new onDragStart renders every row again, so the drag handlers read the items through a ref.
  const itemsRef = useRef(items);
  useEffect(() => {
    itemsRef.current = items;
  }, [items]);

  const gestureHandlers = useMemo<Omit<DragProps, "onReorder">>(() => {
    const playSelectionHaptic = haptics.selection;
    const markRow = (index: number, state: "dragged" | "selected") => {
      setActiveRow({ shotId: itemsRef.current[index].shotId, state });
      playSelectionHaptic();
    };

    return {
      onDragStart: ({ index }) => {
        "worklet";
        scheduleOnRN(markRow, index, "dragged");
      },
      onIndexChange: () => {
        "worklet";
        scheduleOnRN(playSelectionHaptic);
      },
      onDragEnd: ({ from, to }) => {
        "worklet";
        if (from === to) scheduleOnRN(markRow, from, "selected");
      },
    };
  }, [setActiveRow]);

  return {
    ...gestureHandlers,
    panGesture,
    cellAnimations: DRAGGED_CELL_STYLE,
    onReorder: ({ from, to }) => {
      const { shotId } = itemsRef.current[from] ?? {};
      // If another member's edit shifted the rows during the drag, `from` is no longer the lifted shot.
      if (shotId && shotId === store.get(activeRowAtom)?.shotId)
        moveShot(shotId, getDragTarget(itemsRef.current, from, to));
      setActiveRow(null);
    },
  };
}
