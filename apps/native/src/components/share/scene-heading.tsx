import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SceneBadge } from "@/components/frame/scene-badge";
import { Text } from "@/components/ui/text";
import { formatSceneDetail, formatSceneName } from "@/lib/format/scene";
import type { SharedScene } from "@/lib/share/shared-storyboard";

export function SceneHeading({ scene }: { scene: SharedScene | undefined }) {
  const { language } = useTranslation().i18n;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 px-4 pt-3 pb-3">
      {scene && <SceneBadge number={scene.number} />}
      <Text variant="heading" role="heading" className="min-w-0 shrink">
        {formatSceneName(scene ?? null, language)}
      </Text>
      {scene && (
        <Text variant="secondary" className="min-w-0 shrink">
          {formatSceneDetail(scene, language)}
        </Text>
      )}
    </View>
  );
}
