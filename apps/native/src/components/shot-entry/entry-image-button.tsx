import IconPhotoPlus from "@tabler/icons-react-native/IconPhotoPlus";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { EntryImage } from "@/components/shot-entry/entry-image";
import { Text } from "@/components/ui/text";
import type { StoredImage } from "@/lib/images/image-actions";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type EntryImageButtonProps = {
  images: readonly StoredImage[];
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
          <EntryImage imageId={images[0].id} />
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
