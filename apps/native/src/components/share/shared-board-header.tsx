import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlayButton } from "@/components/board/play-button";
import { Timeline } from "@/components/board/timeline";
import { createFrameRenderer, type SharedStoryboardProps } from "@/components/share/shared-frame";
import { Text } from "@/components/ui/text";
import { buildClips, getRuntimeMs } from "@/lib/board/timeline";
import { formatRuntime } from "@/lib/format/duration";
import { cn } from "@/utils/cn";

export function SharedBoardHeader({
  token,
  storyboard,
  onPlay,
}: SharedStoryboardProps & { onPlay: (shotId: string) => void }) {
  const { t } = useTranslation(["share", "film"]);
  const { title, sharedBy, aspectRatio, scenes, shots } = storyboard;
  const clips = buildClips(shots);
  const [firstShot] = shots;
  const statistics = [
    { label: t("page.scenes"), value: scenes.length },
    { label: t("page.shots"), value: shots.length },
    { label: t("page.format"), value: aspectRatio },
    { label: t("film:runtime"), value: formatRuntime(getRuntimeMs(clips) / 1000) },
  ].filter(({ value }) => value !== 0);

  return (
    <View className="gap-5 px-4 pt-6 pb-3 md:pt-7">
      <View className="gap-4 lg:flex-row lg:items-end lg:justify-between lg:gap-10">
        <View className="shrink">
          <Text variant="largeTitle" role="heading" className="md:text-[52px] md:leading-[60px]">
            {title}
          </Text>
          {sharedBy !== "" && (
            <Text className="text-muted">{t("page.sharedBy", { name: sharedBy })}</Text>
          )}
        </View>
        <View className="flex-row flex-wrap gap-x-3.5 gap-y-2 md:gap-x-7">
          {statistics.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              className={cn("gap-0.5", index > 0 && "border-l border-border pl-3.5 md:pl-7")}
            >
              <Text variant="label">{label}</Text>
              <Text variant="input" className="font-mono md:text-[26px] md:leading-[32px]">
                {value}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {firstShot && (
        <View className="flex-row items-center gap-3 md:gap-4">
          <PlayButton onPress={() => onPlay(firstShot.id)} />
          <Timeline
            clips={clips}
            renderThumbnail={createFrameRenderer({ token, storyboard }, "thumbnail")}
            onPressShot={onPlay}
            className="flex-1 md:h-12"
          />
        </View>
      )}
    </View>
  );
}
