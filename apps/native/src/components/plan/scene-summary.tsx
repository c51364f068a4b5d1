import IconMovie from "@tabler/icons-react-native/IconMovie";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SceneBadge } from "@/components/frame/scene-badge";
import { ShotFrame } from "@/components/frame/shot-frame";
import { TimeOfDayLabel } from "@/components/frame/time-of-day-label";
import { SceneProgress } from "@/components/plan/scene-totals";
import { Text } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import { useSceneCoverShotId, useSceneTotals } from "@/hooks/use-scenes";
import type { Scene } from "@/lib/api/types";
import { formatSceneName } from "@/lib/format/scene";
import { colors } from "@/lib/theme";

type SceneSummaryProps = {
  /** Null for the shots that have no scene. */
  scene: Scene | null;
  /** Shows the name and the location in full instead of truncating them. */
  isExpanded?: boolean;
};

export function SceneSummary({ scene, isExpanded = false }: SceneSummaryProps) {
  const { t, i18n } = useTranslation(["plan", "film"]);
  const { canEdit } = usePermissions();
  const coverShotId = useSceneCoverShotId(scene?.id ?? null);
  const totals = useSceneTotals(scene?.id ?? null);
  const subtitle = scene?.locationNote ?? (canEdit ? t("noSceneHint") : "");

  return (
    <View className="flex-row items-center gap-3 p-3">
      <View className="h-18 w-26 items-center justify-center overflow-hidden rounded-lg bg-surface-elevated">
        {coverShotId ? (
          <ShotFrame shotId={coverShotId} size="thumbnail" isCropped className="size-full" />
        ) : (
          <IconMovie size={26} color={colors.input} strokeWidth={1.5} />
        )}
        {scene && (
          <View className="absolute top-1 left-1 max-w-24">
            <SceneBadge number={scene.number} />
          </View>
        )}
      </View>
      <View className="min-h-18 flex-1 justify-between gap-1">
        <View>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              variant="input"
              numberOfLines={isExpanded ? undefined : 2}
              className="max-w-full grow font-sans-semibold"
            >
              {formatSceneName(scene, i18n.language)}
            </Text>
            {scene && <TimeOfDayLabel timeOfDay={scene.timeOfDay} />}
          </View>
          {subtitle !== "" && (
            <Text variant="secondary" numberOfLines={isExpanded ? undefined : 1}>
              {subtitle}
            </Text>
          )}
        </View>
        <SceneProgress totals={totals} />
      </View>
    </View>
  );
}
