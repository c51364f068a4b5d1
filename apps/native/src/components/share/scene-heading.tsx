import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SceneBadge } from "@/components/frame/scene-badge";
import { Text } from "@/components/ui/text";
import type { SharedScene } from "@/lib/share/shared-storyboard";

export function SceneHeading({ scene }: { scene: SharedScene | undefined }) {
  const { t } = useTranslation("film");

  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 px-4 pt-3 pb-3">
      {scene && <SceneBadge number={scene.number} />}
      <Text variant="heading" role="heading" className="shrink">
        {scene ? scene.name || t("sceneTitle", { number: scene.number }) : t("noScene")}
      </Text>
      {scene && (
        <Text variant="secondary" className="shrink">
          {[scene.locationNote, t(`timeOfDay.${scene.timeOfDay}`)].filter(Boolean).join(" · ")}
        </Text>
      )}
    </View>
  );
}
