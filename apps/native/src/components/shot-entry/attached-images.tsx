import IconX from "@tabler/icons-react-native/IconX";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import type { ShotEntry } from "@/hooks/use-shot-entry";
import { colors } from "@/lib/theme";

/** The images of the unsaved shot. Pressing one removes it. */
export function AttachedImages({ entry }: { entry: ShotEntry }) {
  const { t } = useTranslation("shots");

  return entry.images.map((image, index) => (
    <Pressable
      key={index}
      role="button"
      aria-label={t("image.remove")}
      onPress={() => entry.detachImage(image)}
      className="bg-surface-elevated min-h-11 w-18 items-end overflow-hidden rounded-[10px] p-1 active:opacity-70"
    >
      <Image
        source={image.uri}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <View className="bg-background/80 rounded-full p-0.5">
        <IconX size={14} color={colors.foreground} />
      </View>
    </Pressable>
  ));
}
