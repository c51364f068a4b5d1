import { useAtomValue, useSetAtom } from "jotai";
import { createContext, useRef } from "react";
import {
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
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
import { hasActiveCellAtom } from "@/lib/shot-table/active-cell";

export const DELETE_DISTANCE = 84;
const SETTLE_TIMING = { duration: 160 };

/** The translation of the row in the "swiped" state. */
export const SwipeStyleContext = createContext<AnimatedStyle<ViewStyle> | undefined>(undefined);

type SwipeScrollViewProps = ScrollViewProps & {
  isEnabled: boolean;
  /** `y` is measured from the top of the content. */
  getShotIdAt: (y: number) => string | undefined;
};

/**
 * The list's scroll view, in which swiping a row deletes it. One gesture on the content serves every
 * row, because a gesture for each row makes scrolling and entry slow.
 */
export function SwipeScrollView({
  isEnabled,
  getShotIdAt,
  children,
  ...props
}: SwipeScrollViewProps) {
  const { width } = useWindowDimensions();
  const setActiveRow = useSetAtom(activeRowAtom);
  const deleteShot = useDeleteShot();
  const hasActiveCell = useAtomValue(hasActiveCellAtom);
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
    // Dragging across the text of a table cell selects it.
    enabled: isEnabled && !hasActiveCell,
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

  return (
    <SwipeStyleContext value={swipeStyle}>
      {/* Each gesture sets an inline `touch-action: none`, which would stop touch scrolling. It also
          toggles `user-select` in each render, which would recalculate every row's style. */}
      <ScrollView {...props} className="web:touch-pan-y! web:select-none!">
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="web:touch-pan-y!">
            {children}
          </View>
        </GestureDetector>
      </ScrollView>
    </SwipeStyleContext>
  );
}
