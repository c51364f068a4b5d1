import IconX from "@tabler/icons-react-native/IconX";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { EntryImage } from "@/components/shot-entry/entry-image";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import { colors } from "@/lib/theme";

/** The images of the unsaved shot. Pressing one removes it. */
export function AttachedImages({ entry }: { entry: ShotEntry }) {
  const { t } = useTranslation("shots");

  return entry.images.map(({ id }) => (
    <Pressable
      key={id}
      role="button"
      aria-label={t("image.remove")}
      onPress={() => entry.detachImage(id)}
      className="bg-surface-elevated min-h-11 w-18 items-end overflow-hidden rounded-[10px] p-1 active:opacity-70"
    >
      <EntryImage imageId={id} />
      <View className="bg-background/80 rounded-full p-0.5">
        <IconX size={14} color={colors.foreground} />
      </View>
    </Pressable>
  ));
}
