import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextAction } from "@/components/call-sheets/text-action";
import { Text } from "@/components/ui/text";
import { formatCoordinate } from "@/lib/map/coordinate";
import type { Coordinate } from "@/lib/map/map-picker";
import { colors } from "@/lib/theme";

type PinRowProps = { pin: Coordinate | null; hint: string; onRemove: () => void };

export function PinRow({ pin, hint, onRemove }: PinRowProps) {
  const { t } = useTranslation("callSheets");
  return (
    <View className="-my-2 min-h-11 flex-row items-center gap-2 px-1">
      <IconMapPin size={16} color={pin ? colors.primary : colors.muted} />
      <Text variant={pin ? "mono" : "secondary"} aria-live="polite" className="flex-1">
        {pin ? formatCoordinate(pin) : hint}
      </Text>
      {pin && <TextAction label={t("location.removePin")} onPress={onRemove} />}
    </View>
  );
}
