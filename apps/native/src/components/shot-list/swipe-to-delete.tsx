import { useSetAtom } from "jotai";
import { createContext, type ReactNode, useRef } from "react";
import { useWindowDimensions, View, type ViewStyle } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useDeleteShot } from "@/hooks/use-delete-shot";
import { activeRowAtom } from "@/lib/shot-list/active-row";

export const DELETE_DISTANCE = 84;
const SETTLE_TIMING = { duration: 160 };

/** The translation of the row in the "swiped" state. */
export const SwipeStyleContext = createContext<AnimatedStyle<ViewStyle> | undefined>(undefined);

type SwipeToDeleteProps = {
  isEnabled: boolean;
  /** `y` is measured from the top of the list's viewport. */
  getShotIdAt: (y: number) => string | undefined;
  children: ReactNode;
};

/** One gesture serves every row, because a gesture for each row makes scrolling and entry slow. */
export function SwipeToDelete({ isEnabled, getShotIdAt, children }: SwipeToDeleteProps) {
  const { width } = useWindowDimensions();
  const setActiveRow = useSetAtom(activeRowAtom);
  const deleteShot = useDeleteShot();
  const shotIdRef = useRef<string>(undefined);
  const translateX = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  function startSwipe(y: number): void {
    const shotId = getShotIdAt(y);
    shotIdRef.current = shotId;
    if (shotId) setActiveRow({ shotId, state: "swiped" });
  }

  function finishSwipe(shouldDelete: boolean): void {
    if (!shotIdRef.current) return;
    if (shouldDelete) deleteShot(shotIdRef.current);
    shotIdRef.current = undefined;
    setActiveRow(null);
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: -14,
    failOffsetY: [-10, 10],
    onActivate: (event) => {
      translateX.set(0);
      scheduleOnRN(startSwipe, event.y);
    },
    onUpdate: (event) => translateX.set(Math.min(event.translationX, 0)),
    onDeactivate: (event) => {
      const shouldDelete = !event.canceled && event.translationX < -DELETE_DISTANCE;
      translateX.set(
        withTiming(shouldDelete ? -width : 0, SETTLE_TIMING, () =>
          scheduleOnRN(finishSwipe, shouldDelete),
        ),
      );
    },
  });

  return (
    <SwipeStyleContext value={swipeStyle}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View className="flex-1 overflow-hidden">{children}</View>
      </GestureDetector>
    </SwipeStyleContext>
  );
}
