import { useRef } from "react";
import { View } from "react-native";
import { GestureDetector, useCompetingGestures } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { SwipeStyleContext } from "@/components/shot-list/row-container";
import {
  RowWindow,
  type RowWindowHandle,
  type RowWindowProps,
} from "@/components/shot-list/row-window";
import { useShotDrag } from "@/components/shot-list/use-shot-drag";
import { useShotSwipe } from "@/components/shot-list/use-shot-swipe";

type ReorderableShotsProps = Omit<RowWindowProps, "ref"> & {
  /** A drag starts at once within this distance of the left edge. Without it, after a long press. */
  dragHandleWidth?: number;
};

/**
 * The list behind the phone rows and the table. One drag and one swipe gesture serve every row,
 * because gestures for each row make scrolling and entry slow.
 */
export function ReorderableShots({ dragHandleWidth, ...props }: ReorderableShotsProps) {
  const listRef = useRef<RowWindowHandle>(null);
  const { dragGesture, draggedRow, dragStyle } = useShotDrag(listRef, dragHandleWidth);
  const { swipeGesture, swipeStyle } = useShotSwipe(listRef);
  const gesture = useCompetingGestures(dragGesture, swipeGesture);

  return (
    // In a browser, other values would make every row's style recalculate after the first render.
    <GestureDetector gesture={gesture} touchAction="auto" userSelect="auto">
      <View collapsable={false} className="web:select-none flex-1 overflow-hidden">
        <SwipeStyleContext value={swipeStyle}>
          <RowWindow ref={listRef} {...props} />
        </SwipeStyleContext>
        {draggedRow && (
          <Animated.View
            aria-hidden
            testID="dragged-row"
            className="bg-surface-elevated absolute inset-x-0 shadow-lg shadow-black"
            style={[
              { top: draggedRow.top, height: draggedRow.height, pointerEvents: "none" },
              dragStyle,
            ]}
          >
            {props.renderRow(draggedRow.item)}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}
