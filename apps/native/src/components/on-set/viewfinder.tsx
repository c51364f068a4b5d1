import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import { ShotFrame } from "@/components/frame/shot-frame";
import { ViewfinderCorners } from "@/components/frame/viewfinder-corners";
import { Text } from "@/components/ui/text";
import { useShotImages } from "@/hooks/use-images";
import type { PageLayout } from "@/lib/on-set/page-layout";
import { colors } from "@/lib/theme";

interface ViewfinderProps {
  shotId: string;
  layout: PageLayout;
  isCompleted: boolean;
}

/** The shot's large reference image. Pressing it steps through the shot's other images. */
export function Viewfinder({ shotId, layout, isCompleted }: ViewfinderProps) {
  const { t } = useTranslation(["onSet", "film"]);
  const isFullBleed = layout.frame.width >= useWindowDimensions().width - 1;
  const imageCount = useShotImages(shotId).length;
  const [pressCount, setPressCount] = useState(0);
  const imageIndex = pressCount % Math.max(imageCount, 1);

  return (
    <ShotFrame
      shotId={shotId}
      size="full"
      imageIndex={imageIndex}
      className={isFullBleed ? undefined : "rounded-xl"}
      style={layout.frame}
    >
      <ViewfinderCorners />
      {isCompleted && (
        <View
          aria-hidden
          className="absolute right-6 bottom-6 flex-row items-center gap-1.5 rounded-lg bg-status-shot px-2.5 py-1.5"
        >
          <IconCircleCheckFilled size={18} color={colors.background} />
          <Text className="font-sans-semibold text-background">{t("film:status.shot")}</Text>
        </View>
      )}
      {imageCount > 1 && (
        <Pressable
          role="button"
          aria-label={t("nextImage", { index: imageIndex + 1, total: imageCount })}
          className="absolute inset-0 items-end p-5 active:bg-black/10"
          onPress={() => setPressCount(imageIndex + 1)}
        >
          <View className="rounded-full bg-background/80 px-2 py-0.5">
            <Text variant="mono">{`${imageIndex + 1}/${imageCount}`}</Text>
          </View>
        </Pressable>
      )}
    </ShotFrame>
  );
}
