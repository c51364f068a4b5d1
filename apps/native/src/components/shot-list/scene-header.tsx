import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SceneBadge } from "@/components/frame/scene-badge";
import { TimeOfDayLabel } from "@/components/frame/time-of-day-label";
import { Text } from "@/components/ui/text";
import { useScene, useSceneTotals } from "@/hooks/use-scenes";
import { formatSceneDuration } from "@/lib/format/duration";

export function SceneHeader({ sceneId }: { sceneId: string | null }) {
  const { t } = useTranslation("shots");
  const scene = useScene(sceneId);
  const { shotCount, durationSec } = useSceneTotals(sceneId);

  return (
    <View
      accessible
      role="heading"
      className="bg-card flex-1 flex-row items-center gap-2 pr-4 pl-3"
    >
      {scene && <SceneBadge number={scene.number} />}
      <Text
        numberOfLines={1}
        className={scene ? "font-sans-semibold shrink" : "font-sans-semibold text-muted pl-1"}
      >
        {scene ? scene.name : t("noScene", { ns: "film" })}
      </Text>
      {scene && <TimeOfDayLabel timeOfDay={scene.timeOfDay} />}
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="ml-auto shrink-0 pl-1"
      >
        {t("shotCount", { ns: "film", count: shotCount })} ·{" "}
        <Text variant="span" className="font-mono">
          {formatSceneDuration(durationSec)}
        </Text>
      </Text>
    </View>
  );
}
