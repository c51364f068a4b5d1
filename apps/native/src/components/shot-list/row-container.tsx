import IconTrash from "@tabler/icons-react-native/IconTrash";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { DELETE_DISTANCE, SwipeStyleContext } from "@/components/shot-list/swipe-scroll-view";
import { Text } from "@/components/ui/text";
import { useRowState } from "@/hooks/use-row-state";
import type { RowState } from "@/lib/shot-list/active-row";
import { colors } from "@/lib/theme";

const STATE_COLORS: Record<RowState, string> = {
  saved: colors.background,
  anchor: colors.background,
  selected: colors.primarySubtle,
  focused: colors.card,
  swiped: colors.surfaceElevated,
  dragged: colors.surfaceElevated,
};

const animations = css.create({
  rise: {
    animationName: css.keyframes({ from: { transform: [{ translateY: 14 }] } }),
    animationDuration: 180,
    animationTimingFunction: "ease-out",
  },
  highlight: {
    backgroundColor: colors.primaryTint,
    opacity: 0,
    animationName: css.keyframes({ from: { opacity: 1 } }),
    animationDuration: 900,
    animationTimingFunction: "ease-in",
  },
});

function DeleteBackdrop() {
  const { t } = useTranslation("shots");
  return (
    <View aria-hidden className="bg-destructive absolute inset-0 items-end justify-center">
      <View className="items-center gap-0.5" style={{ width: DELETE_DISTANCE }}>
        <IconTrash size={20} color={colors.onPrimary} />
        <Text variant="caption" className="font-sans-semibold text-on-primary">
          {t("action.delete")}
        </Text>
      </View>
    </View>
  );
}

type RowContainerProps = { shotId: string; height: number; children: ReactNode };

/** Draws the highlight, the insertion line and the swipe of a phone or table row. */
export function RowContainer({ shotId, height, children }: RowContainerProps) {
  const state = useRowState(shotId);
  const swipeStyle = use(SwipeStyleContext);
  const isMotionReduced = useReducedMotion();

  return (
    <View testID="shot-row" style={{ height }}>
      {state === "swiped" && <DeleteBackdrop />}
      <Animated.View
        style={[
          { height, backgroundColor: state ? STATE_COLORS[state] : colors.background },
          state === "swiped" && swipeStyle,
          state === "saved" && !isMotionReduced && animations.rise,
        ]}
      >
        {state === "saved" && (
          <Animated.View style={[StyleSheet.absoluteFill, animations.highlight]} />
        )}
        {children}
        {state === "anchor" && <View className="bg-primary absolute inset-x-0 bottom-0 h-0.5" />}
      </Animated.View>
    </View>
  );
}
