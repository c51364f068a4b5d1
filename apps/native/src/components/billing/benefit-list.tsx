import IconCloud from "@tabler/icons-react-native/IconCloud";
import IconDevices from "@tabler/icons-react-native/IconDevices";
import IconInfinity from "@tabler/icons-react-native/IconInfinity";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

const BENEFITS = [
  { name: "unlimitedProjects", icon: IconInfinity },
  { name: "noStorageQuota", icon: IconCloud },
  { name: "everyDevice", icon: IconDevices },
] as const;

export function BenefitList() {
  const { t } = useTranslation("billing");

  return (
    <View className="gap-3 px-3.5">
      {BENEFITS.map(({ name, icon: Icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon size={22} color={colors.primary} strokeWidth={1.75} />
          <Text className="flex-1">{t(`paywall.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}
