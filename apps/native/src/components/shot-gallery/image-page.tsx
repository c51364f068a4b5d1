import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { useIsOnline } from "@/hooks/use-connection";
import { useImageSource } from "@/hooks/use-images";
import { useProjectId } from "@/hooks/use-project";
import { colors } from "@/lib/theme";

/** One uncropped image at the size of the window. */
export function ImagePage({ imageId, label }: { imageId: string; label: string }) {
  const { t } = useTranslation(["shots", "common"]);
  const { width, height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const source = useImageSource({ projectId: useProjectId(), imageId, size: "full" });

  if (!source) {
    return (
      <View className="justify-center" style={{ width, height }}>
        {isOnline ? (
          <ActivityIndicator aria-label={t("common:loading")} size="large" color={colors.muted} />
        ) : (
          <EmptyState icon={IconCloudOff} title={t("image.offline")} />
        )}
      </View>
    );
  }

  return (
    <ScrollView
      maximumZoomScale={4}
      centerContent
      showsVerticalScrollIndicator={false}
      style={{ width }}
    >
      <Image
        source={source}
        accessibilityLabel={label}
        contentFit="contain"
        style={{ width, height }}
      />
    </ScrollView>
  );
}
