import IconTrash from "@tabler/icons-react-native/IconTrash";
import { createContext, memo, type ReactElement, use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  type AnimatedStyle,
  css,
  LinearTransition,
  useReducedMotion,
} from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import type { RowState } from "@/lib/shot-list/active-row";
import type { ShotListItem } from "@/lib/shot-list/list-items";
import { colors } from "@/lib/theme";

export const DELETE_DISTANCE = 84;

/** The translation of the row in the "swiped" state. */
export const SwipeStyleContext = createContext<AnimatedStyle<ViewStyle> | undefined>(undefined);

// A browser runs a CSS transition instead, which measures nothing.
const ROW_TRANSITION = Platform.OS === "web" ? undefined : LinearTransition.duration(200);

const STATE_STYLES: Partial<Record<RowState, ViewStyle>> = {
  selected: { backgroundColor: colors.primarySubtle },
  focused: { backgroundColor: colors.card },
  swiped: { backgroundColor: colors.surfaceElevated },
  // A copy of the row follows the finger.
  dragged: { opacity: 0 },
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

function DeleteBackdrop({ style }: { style: ViewStyle }) {
  const { t } = useTranslation("shots");
  return (
    <View aria-hidden className="bg-destructive items-end justify-center" style={style}>
      <View className="items-center gap-0.5" style={{ width: DELETE_DISTANCE }}>
        <IconTrash size={20} color={colors.onPrimary} />
        <Text variant="caption" className="font-sans-semibold text-on-primary">
          {t("action.delete")}
        </Text>
      </View>
    </View>
  );
}

type RowContainerProps = {
  item: ShotListItem;
  top: number;
  height: number;
  state: RowState | undefined;
  renderRow: (item: ShotListItem) => ReactElement;
};

/** Positions a phone or table row, and draws its highlight, insertion line and swipe. */
export const RowContainer = memo(function RowContainer({
  item,
  top,
  height,
  state,
  renderRow,
}: RowContainerProps) {
  const swipeStyle = use(SwipeStyleContext);
  const isMotionReduced = useReducedMotion();
  const content = useMemo(() => renderRow(item), [renderRow, item]);
  const frame = { position: "absolute", top, left: 0, right: 0, height } as const;

  return (
    <>
      {state === "swiped" && <DeleteBackdrop style={frame} />}
      <Animated.View
        testID={item.type === "shot" ? "shot-row" : undefined}
        layout={ROW_TRANSITION}
        className="web:motion-safe:transition-[top]"
        style={[
          frame,
          state && STATE_STYLES[state],
          state === "swiped" && swipeStyle,
          state === "saved" && !isMotionReduced && animations.rise,
        ]}
      >
        {state === "saved" && (
          <Animated.View style={[StyleSheet.absoluteFill, animations.highlight]} />
        )}
        {content}
        {state === "anchor" && <View className="bg-primary absolute inset-x-0 bottom-0 h-0.5" />}
      </Animated.View>
    </>
  );
});
