import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SceneSummary } from "@/components/plan/scene-summary";
import { Button } from "@/components/ui/button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import type { Shot } from "@/lib/api/types";
import { NO_SCENE_ID } from "@/lib/plan/fields";

export function PlanFooter({ shotsWithoutScene }: { shotsWithoutScene: readonly Shot[] }) {
  const { t } = useTranslation("plan");
  const { canEdit } = usePermissions();
  const { openScene, openNewScene } = usePlanRoutes();

  return (
    <View className="gap-2.5 px-4">
      {shotsWithoutScene.length > 0 && (
        <PressableScale
          className="rounded-xl border border-dashed border-input"
          onPress={() => openScene(NO_SCENE_ID)}
        >
          <SceneSummary scene={null} shots={shotsWithoutScene} />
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
