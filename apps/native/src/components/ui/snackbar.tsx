import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { overlayStore, type UndoSnackbar, undoSnackbarAtom } from "@/lib/overlays";
import { dismissSnackbar, UNDO_TIMEOUT_MS } from "@/lib/snackbar";
import { colors } from "@/lib/theme";

// Clears the tallest tab bar (Android's) and the Shot List's entry row.
const BOTTOM_OFFSET = 156;

export function SnackbarHost() {
  const snackbar = useAtomValue(undoSnackbarAtom, { store: overlayStore });
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  if (!snackbar) return null;
  return (
    <KeyboardStickyView
      style={{ position: "absolute", left: 12, right: 12, bottom, pointerEvents: "box-none" }}
    >
      <Snackbar key={snackbar.id} {...snackbar} />
    </KeyboardStickyView>
  );
}

function Snackbar({ message, onUndo }: UndoSnackbar) {
  const { t } = useTranslation("common");
  const remainingPercent = useSharedValue(100);
  const countdownStyle = useAnimatedStyle(() => ({ width: `${remainingPercent.get()}%` }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    remainingPercent.set(
      withTiming(0, {
        duration: UNDO_TIMEOUT_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timeout = setTimeout(dismissSnackbar, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [message, remainingPercent]);

  return (
    <View
      role="status"
      className="bg-foreground w-full max-w-120 self-center overflow-hidden rounded-xl"
    >
      <View className="flex-row items-center pl-4">
        <Text numberOfLines={2} className="text-background flex-1 py-2">
          {message}
        </Text>
        <PressableScale
          className="min-h-12 flex-row items-center gap-1 px-4"
          onPress={() => {
            dismissSnackbar();
            onUndo();
          }}
        >
          <IconArrowBackUp size={18} color={colors.snackbarAction} />
          <Text className="font-sans-semibold text-snackbar-action">{t("undo")}</Text>
        </PressableScale>
      </View>
      <Animated.View style={[{ height: 3, backgroundColor: colors.primary }, countdownStyle]} />
    </View>
  );
}
