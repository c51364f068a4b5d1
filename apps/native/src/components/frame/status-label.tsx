import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusIcon } from "@/components/frame/status-icon";
import { Text } from "@/components/ui/text";
import type { ShotStatus } from "@/lib/api/types";
import { colors } from "@/lib/theme";

export function StatusLabel({ status }: { status: ShotStatus }) {
  const { t } = useTranslation("film");

  return (
    <View className="shrink flex-row items-center gap-1">
      <StatusIcon status={status} size={14} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink font-sans-semibold"
        style={{ color: colors.status[status] }}
      >
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}
