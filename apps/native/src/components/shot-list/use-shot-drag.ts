import { useSetAtom, useStore } from "jotai";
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
  const playSelectionHaptic = haptics.selection;
  const store = useStore();
  useTouchDragGuard(() => store.get(activeRowAtom)?.state === "dragged");

  function markRow(index: number, state: "dragged" | "selected"): void {
    setActiveRow({ shotId: items[index].shotId, state });
    playSelectionHaptic();
  }

  return {
    panGesture,
    cellAnimations: DRAGGED_CELL_STYLE,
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
    onReorder: ({ from, to }) => {
      moveShot(items[from].shotId, getDragTarget(items, from, to));
      setActiveRow(null);
    },
  };
}
