import { useAtomValue, useSetAtom } from "jotai";
import { type RefObject, useRef } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { DELETE_DISTANCE } from "@/components/shot-list/row-container";
import type { RowWindowHandle } from "@/components/shot-list/row-window";
import { useDeleteShot } from "@/hooks/use-delete-shot";
import { usePermissions } from "@/hooks/use-project";
import { activeRowAtom } from "@/lib/shot-list/active-row";
import { hasActiveCellAtom } from "@/lib/shot-table/active-cell";

const SETTLE_TIMING = { duration: 160 };

type ShotSwipe = { swipeGesture: PanGesture; swipeStyle: AnimatedStyle<ViewStyle> };

/** Swiping a row to the left deletes its shot. */
export function useShotSwipe(listRef: RefObject<RowWindowHandle | null>): ShotSwipe {
  const { canEdit } = usePermissions();
  const { width } = useWindowDimensions();
  const setActiveRow = useSetAtom(activeRowAtom);
  const deleteShot = useDeleteShot();
  const hasActiveCell = useAtomValue(hasActiveCellAtom);
  const shotIdRef = useRef<string>(undefined);
  const translateX = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  function startSwipe(y: number): void {
    const shotId = listRef.current?.findShotRow(y)?.item.shotId;
    shotIdRef.current = shotId;
    if (shotId) setActiveRow({ shotId, state: "swiped" });
  }

  function releaseRow(): void {
    shotIdRef.current = undefined;
    setActiveRow(null);
  }

  function finishSwipe(shouldDelete: boolean): void {
    if (!shotIdRef.current) return;
    if (shouldDelete && !deleteShot(shotIdRef.current)) {
      // Reanimated keeps a detached style's last value, which would leave the row off the screen.
      translateX.set(withTiming(0, SETTLE_TIMING, () => scheduleOnRN(releaseRow)));
    } else {
      releaseRow();
    }
  }

  const swipeGesture = usePanGesture({
    testID: "shot-swipe",
    // Dragging across the text of a table cell selects it.
    enabled: canEdit && !hasActiveCell,
    activeOffsetX: -12,
    failOffsetY: [-10, 10],
    onActivate: (event) => {
      "worklet";
      translateX.set(0);
      scheduleOnRN(startSwipe, event.y);
    },
    onUpdate: (event) => {
      "worklet";
      translateX.set(Math.min(event.translationX, 0));
    },
    onDeactivate: (event) => {
      "worklet";
      const shouldDelete = !event.canceled && event.translationX < -DELETE_DISTANCE;
      translateX.set(
        withTiming(shouldDelete ? -width : 0, SETTLE_TIMING, () =>
          scheduleOnRN(finishSwipe, shouldDelete),
        ),
      );
    },
  });

  return { swipeGesture, swipeStyle };
}
