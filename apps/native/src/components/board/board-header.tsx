import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlayButton } from "@/components/board/play-button";
import { ProjectTimeline } from "@/components/board/project-timeline";
import { ScreenTitle } from "@/components/ui/screen-title";
import { Text } from "@/components/ui/text";
import { useOpenPlayback } from "@/hooks/use-open-playback";
import { useTotals } from "@/hooks/use-shots";
import { formatRuntime } from "@/lib/format/duration";

export function BoardHeader() {
  const { t } = useTranslation(["film", "common"]);
  const { durationSec, shotCount } = useTotals();
  const openPlayback = useOpenPlayback();

  const runtime = (
    <View accessible className="flex-row items-baseline gap-1.5">
      <Text variant="secondary" className="text-muted">
        {t("runtime")}
      </Text>
      <Text testID="board-runtime" className="font-mono-semibold text-[20px] leading-[26px]">
        {formatRuntime(durationSec)}
      </Text>
    </View>
  );

  return (
    <View className="gap-1 px-4 pb-3 md:pt-4">
      <ScreenTitle title={t("common:navigation.board")} accessory={runtime} />
      {shotCount > 0 && (
        <View className="flex-row items-center gap-3">
          <PlayButton onPress={openPlayback} />
          <ProjectTimeline className="flex-1" />
        </View>
      )}
    </View>
  );
}
