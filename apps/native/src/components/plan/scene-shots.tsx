import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShotFrame } from "@/components/frame/shot-frame";
import { StatusIcon } from "@/components/frame/status-icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { useShotNumber } from "@/hooks/use-shots";
import type { Shot } from "@/lib/api/types";

function ShotTile({ shot }: { shot: Shot }) {
  const { t } = useTranslation("film");
  const { openShot } = usePlanRoutes();
  const number = useShotNumber(shot.id);
  const content = shot.content || t("untitledShot");

  return (
    <PressableScale
      aria-label={`${t("shotTitle", { number })}, ${content}, ${t(`status.${shot.status}`)}`}
      className="mr-2.5 w-32 gap-1"
      onPress={() => openShot(shot.id)}
    >
      <ShotFrame shotId={shot.id} size="thumbnail" isCropped className="h-18 rounded-lg" />
      <View className="flex-row items-center gap-1">
        <StatusIcon status={shot.status} size={14} />
        <Text variant="mono">{number}</Text>
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {content}
        </Text>
      </View>
    </PressableScale>
  );
}

/** A strip that runs to the edges of its sheet. */
export function SceneShots({ shots }: { shots: readonly Shot[] }) {
  if (shots.length === 0) return null;
  return (
    <View className="-mx-4 min-h-24">
      <FlashList
        horizontal
        data={shots}
        keyExtractor={(shot) => shot.id}
        renderItem={({ item }) => <ShotTile shot={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: 16, paddingRight: 6 }}
      />
    </View>
  );
}
