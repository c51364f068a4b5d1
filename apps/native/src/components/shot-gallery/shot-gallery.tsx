import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View, type ViewInstance } from "react-native";

import { ShotFrame } from "@/components/frame/shot-frame";
import { GalleryStrip } from "@/components/shot-gallery/gallery-strip";
import { ImageMenu } from "@/components/shot-gallery/image-menu";
import { ImageViewer } from "@/components/shot-gallery/image-viewer";
import { UploadNotice } from "@/components/shot-gallery/upload-notice";
import { useImageTransfer } from "@/hooks/use-image-transfer";
import { useShotImages } from "@/hooks/use-images";
import { useIsWide } from "@/hooks/use-is-wide";
import { usePermissions, useProject } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { parseAspectRatio } from "@/lib/frame/aspect-ratio";
import { cn } from "@/utils/cn";

export function ShotGallery({ shotId }: { shotId: string }) {
  const { t } = useTranslation("shots");
  const { aspectRatio } = useProject();
  const { canEdit } = usePermissions();
  const images = useShotImages(shotId);
  const { addImages } = useProjectActions();
  const [selectedId, setSelectedId] = useState<string>();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const galleryRef = useRef<ViewInstance>(null);
  const isDragOver = useImageTransfer(
    galleryRef,
    canEdit ? (added) => void addImages(shotId, added) : undefined,
    { pasteScope: "page" },
  );

  const selectedIndex = Math.max(
    images.findIndex(({ id }) => id === selectedId),
    0,
  );
  const selectedImage = images.at(selectedIndex);
  // A portrait frame at full width would push every field off the screen.
  const maxFrameHeight = useWindowDimensions().height * (useIsWide() ? 0.65 : 0.4);

  return (
    <View ref={galleryRef} className="gap-2.5">
      <View
        className={cn(
          "bg-surface-navigation items-center overflow-hidden rounded-xl",
          isDragOver && "opacity-60",
        )}
      >
        <Pressable
          role="button"
          aria-label={t("image.view")}
          disabled={!selectedImage}
          onPress={() => setIsViewerOpen(true)}
          className="w-full"
          style={{ maxWidth: maxFrameHeight * parseAspectRatio(aspectRatio) }}
        >
          <ShotFrame shotId={shotId} size="full" imageIndex={selectedIndex} />
        </Pressable>
        {canEdit && selectedImage && (
          <View className="absolute top-1 right-1">
            <ImageMenu
              orderedIds={images
                .filter(({ uploadState }) => uploadState === "uploaded")
                .map(({ id }) => id)}
              imageId={selectedImage.id}
              onMove={setSelectedId}
            />
          </View>
        )}
      </View>
      <GalleryStrip shotId={shotId} selectedIndex={selectedIndex} onSelect={setSelectedId} />
      <UploadNotice shotId={shotId} />
      {isViewerOpen && selectedImage && (
        <ImageViewer
          imageIds={images.map(({ id }) => id)}
          initialIndex={selectedIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}
