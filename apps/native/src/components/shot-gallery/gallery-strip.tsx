import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudUpload from "@tabler/icons-react-native/IconCloudUpload";
import IconPhotoPlus from "@tabler/icons-react-native/IconPhotoPlus";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ShotFrame } from "@/components/frame/shot-frame";
import { AddImageMenu } from "@/components/shot-fields/add-image-menu";
import { Text } from "@/components/ui/text";
import { useShotImages } from "@/hooks/use-images";
import { usePermissions } from "@/hooks/use-project";
import { MAX_IMAGES_PER_SHOT } from "@/lib/shots/fields";
import { colors } from "@/lib/theme";

type GalleryStripProps = {
  shotId: string;
  selectedIndex: number;
  onSelect: (imageId: string) => void;
};

export function GalleryStrip({ shotId, selectedIndex, onSelect }: GalleryStripProps) {
  const { t } = useTranslation("shots");
  const { canEdit } = usePermissions();
  const images = useShotImages(shotId);
  if (!canEdit && images.length < 2) return null;

  return (
    <View className="flex-row items-center gap-1.5">
      {images.map(({ id, uploadState }, index) => {
        const position = t("image.position", { position: index + 1, total: images.length });
        return (
          <Pressable
            key={id}
            role="radio"
            aria-label={
              uploadState === "uploaded" ? position : `${position}, ${t(`image.${uploadState}`)}`
            }
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(id)}
            className="w-18 shrink active:opacity-70"
          >
            <ShotFrame
              shotId={shotId}
              size="thumbnail"
              imageIndex={index}
              isCropped
              className="h-11 rounded-lg"
            >
              {uploadState !== "uploaded" && (
                <View className="bg-background/60 absolute inset-0 items-center justify-center">
                  {uploadState === "failed" ? (
                    <IconAlertTriangle size={20} color={colors.destructive} />
                  ) : (
                    <IconCloudUpload size={20} color={colors.foreground} />
                  )}
                </View>
              )}
              {index === selectedIndex && (
                <View className="border-primary absolute inset-0 rounded-lg border-2" />
              )}
            </ShotFrame>
          </Pressable>
        );
      })}
      {canEdit && images.length < MAX_IMAGES_PER_SHOT && (
        <AddImageMenu shotId={shotId}>
          <View className="bg-surface-elevated h-11 flex-row items-center justify-center gap-2 rounded-lg px-3">
            <IconPhotoPlus size={20} color={colors.foreground} />
            {images.length === 0 && <Text className="font-sans-medium">{t("image.add")}</Text>}
          </View>
        </AddImageMenu>
      )}
      {canEdit && (
        <Text variant="mono" maxFontSizeMultiplier={1.15} className="text-muted ml-auto shrink-0">
          {images.length}/{MAX_IMAGES_PER_SHOT}
        </Text>
      )}
    </View>
  );
}
