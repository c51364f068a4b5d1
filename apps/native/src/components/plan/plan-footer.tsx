import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SceneSummary } from "@/components/plan/scene-summary";
import { Button } from "@/components/ui/button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import { useSceneShots } from "@/hooks/use-scenes";
import { NO_SCENE_ID } from "@/lib/plan/fields";

export function PlanFooter() {
  const { t } = useTranslation("plan");
  const { canEdit } = usePermissions();
  const shotsWithoutScene = useSceneShots(null);
  const { openScene, openNewScene } = usePlanRoutes();

  return (
    <View className="gap-2.5 px-4">
      {shotsWithoutScene.length > 0 && (
        <PressableScale
          className="rounded-xl border border-dashed border-input"
          onPress={() => openScene(NO_SCENE_ID)}
        >
          <SceneSummary scene={null} />
        </PressableScale>
      )}
      {canEdit && (
        <Button
          label={t("addScene")}
          icon={IconPlus}
          variant="secondary"
          onPress={() => openNewScene()}
        />
      )}
    </View>
  );
}
