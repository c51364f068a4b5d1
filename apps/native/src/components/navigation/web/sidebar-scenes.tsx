import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useScenes, useSceneTotals } from "@/hooks/use-scenes";
import type { Scene } from "@/lib/api/types";
import { formatSceneDuration } from "@/lib/format/duration";

// The sidebar is not virtualized. Plan lists every scene.
const MAX_SCENE_COUNT = 40;

export function SidebarScenes() {
  const { t } = useTranslation("common");
  const scenes = useScenes();
  if (scenes.length === 0) return null;

  return (
    <View className="hidden px-3 pt-5 xl:flex">
      <Text variant="label" className="pb-2">
        {t("navigation.scenes")}
      </Text>
      {scenes.slice(0, MAX_SCENE_COUNT).map((scene) => (
        <SceneSummary key={scene.id} scene={scene} />
      ))}
      {scenes.length > MAX_SCENE_COUNT && (
        <Text variant="mono" className="text-muted py-2">
          +{scenes.length - MAX_SCENE_COUNT}
        </Text>
      )}
    </View>
  );
}

function SceneSummary({ scene }: { scene: Scene }) {
  const { durationSec } = useSceneTotals(scene.id);
  return (
    <View className="min-h-8.5 flex-row items-center gap-2.5">
      <Text variant="mono" numberOfLines={1} className="text-muted max-w-12 min-w-5 text-center">
        {scene.number}
      </Text>
      <Text numberOfLines={1} className="flex-1 text-[14px]">
        {scene.name}
      </Text>
      <Text variant="mono" className="text-muted">
        {formatSceneDuration(durationSec)}
      </Text>
    </View>
  );
}
