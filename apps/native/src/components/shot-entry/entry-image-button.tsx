import IconPhotoPlus from "@tabler/icons-react-native/IconPhotoPlus";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { Text } from "@/components/ui/text";
import type { PickedImage } from "@/lib/shot-entry/pick-images";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type EntryImageButtonProps = {
  images: readonly PickedImage[];
  className: string;
  onPress: () => void;
};

export function EntryImageButton({ images, className, onPress }: EntryImageButtonProps) {
  const { t } = useTranslation("shots");

  return (
    <Pressable
      role="button"
      aria-label={t("image.add")}
      onPress={onPress}
      className={cn(
        "bg-surface-elevated items-center justify-center overflow-hidden active:opacity-70",
        className,
      )}
    >
      {images.length === 0 ? (
        <IconPhotoPlus size={22} color={colors.foreground} />
      ) : (
        <>
          <Image
            source={images[0].uri}
            accessibilityLabel=""
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <Text
            variant="mono"
            className="bg-background/80 font-mono-semibold absolute right-1 bottom-1 overflow-hidden rounded-sm px-1"
          >
            {images.length}
          </Text>
        </>
      )}
    </Pressable>
  );
}
