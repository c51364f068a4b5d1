import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconX from "@tabler/icons-react-native/IconX";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Modal, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { ImagePage } from "@/components/shot-gallery/image-page";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useKeyboardShortcuts } from "@/hooks/use-keyboard-shortcuts";

type ImageViewerProps = { imageIds: string[]; initialIndex: number; onClose: () => void };

/** Shows the uncropped images full screen, one a page. */
export function ImageViewer({ imageIds, initialIndex, onClose }: ImageViewerProps) {
  const { t } = useTranslation("shots");
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const listRef = useRef<FlatList<string>>(null);
  const formatPosition = (pageIndex: number) =>
    t("image.position", { position: pageIndex + 1, total: imageIds.length });

  function showPage(pageIndex: number): void {
    if (pageIndex >= 0 && pageIndex < imageIds.length)
      listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }

  useKeyboardShortcuts({
    ArrowLeft: () => showPage(index - 1),
    ArrowRight: () => showPage(index + 1),
  });

  return (
    <Modal
      aria-label={t("image.view")}
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={{ backgroundColor: "black" }}>
        <FlatList
          // A rotation keeps the scroll offset, which then points between two pages.
          key={width}
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={imageIds}
          keyExtractor={(imageId) => imageId}
          initialScrollIndex={index}
          getItemLayout={(_imageIds, pageIndex) => ({
            index: pageIndex,
            length: width,
            offset: width * pageIndex,
          })}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index: pageIndex }) => (
            <ImagePage imageId={item} label={formatPosition(pageIndex)} />
          )}
        />
        <SafeAreaView edges={["top"]} style={{ position: "absolute", top: 8, left: 12 }}>
          <IconButton icon={IconX} label={t("image.close")} onPress={onClose} />
        </SafeAreaView>
        {imageIds.length > 1 && (
          <SafeAreaView
            edges={["bottom"]}
            style={{ position: "absolute", bottom: 16, alignSelf: "center" }}
          >
            <View className="bg-background/80 flex-row items-center gap-3 rounded-full">
              <IconButton
                icon={IconChevronLeft}
                label={t("image.previous")}
                disabled={index === 0}
                onPress={() => showPage(index - 1)}
              />
              <Text variant="secondary" aria-live="polite" className="text-foreground">
                {formatPosition(index)}
              </Text>
              <IconButton
                icon={IconChevronRight}
                label={t("image.next")}
                disabled={index >= imageIds.length - 1}
                onPress={() => showPage(index + 1)}
              />
            </View>
          </SafeAreaView>
        )}
      </SafeAreaProvider>
    </Modal>
  );
}
