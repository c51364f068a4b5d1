import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

const SHORTCUTS = [
  ["← →", "move"],
  ["↑ ↓", "takes"],
  ["M", "mark"],
  ["G", "jump"],
] as const;

export function ShortcutLegend() {
  const { t } = useTranslation("onSet");

  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-4 pt-1">
      {SHORTCUTS.map(([keys, action]) => (
        <View key={action} className="flex-row items-center gap-1.5">
          <Text variant="mono" className="rounded bg-surface-elevated px-1.5 py-0.5">
            {keys}
          </Text>
          <Text variant="caption">{t(`shortcuts.${action}`)}</Text>
        </View>
      ))}
    </View>
  );
}
