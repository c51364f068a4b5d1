import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { StatusIcon } from "@/components/frame/status-icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

const LAYER_CLASS_NAME = "flex-1 flex-row items-center justify-center gap-2.5 rounded-[20px]";

interface MarkShotButtonProps {
  isCompleted: boolean;
  isCompact: boolean;
  onPress?: () => void;
}

export function MarkShotButton({ isCompleted, isCompact, onPress }: MarkShotButtonProps) {
  const { t } = useTranslation("onSet");

  return (
    <PressableScale
      aria-label={isCompleted ? `${t("markedShot")}, ${t("tapToUnmark")}` : t("markShot")}
      className={isCompact ? "h-15" : "h-19"}
      onPress={onPress}
    >
      <View
        aria-hidden
        className={`${LAYER_CLASS_NAME} border-2 border-status-shot bg-status-shot/15`}
      >
        <StatusIcon status="shot" size={30} />
        <View>
          <Text
            maxFontSizeMultiplier={1.2}
            className="font-sans-semibold text-[20px] leading-[24px] text-status-shot"
          >
            {t("markedShot")}
          </Text>
          <Text variant="secondary" maxFontSizeMultiplier={1.2} className="text-status-shot">
            {t("tapToUnmark")}
          </Text>
        </View>
      </View>
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { opacity: isCompleted ? 0 : 1, transitionProperty: "opacity", transitionDuration: 200 },
        ]}
      >
        <View className={`${LAYER_CLASS_NAME} bg-primary`}>
          <IconCircleCheck size={28} color={colors.onPrimary} />
          <Text
            maxFontSizeMultiplier={1.3}
            className="font-sans-semibold text-[22px] leading-[28px] text-on-primary"
          >
            {t("markShot")}
          </Text>
        </View>
      </Animated.View>
    </PressableScale>
  );
}
