import IconSelector from "@tabler/icons-react-native/IconSelector";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

/** Labels a control that is not a TextField. */
export function LabelledField({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
    </View>
  );
}

/** The trigger of a picker or a menu, drawn like a TextField. */
export function PickerValue({ icon: Icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View className="min-h-13 flex-row items-center gap-2.5 rounded-xl border border-input bg-card px-3.5 py-3">
      <Icon size={20} color={colors.muted} strokeWidth={1.75} />
      <Text variant="input" numberOfLines={2} className="shrink grow">
        {text}
      </Text>
      <IconSelector size={18} color={colors.muted} />
    </View>
  );
}
