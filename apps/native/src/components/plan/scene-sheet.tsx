import { useTranslation } from "react-i18next";

import { NewSceneForm } from "@/components/plan/new-scene-form";
import { SceneEditor } from "@/components/plan/scene-editor";
import { SceneShots } from "@/components/plan/scene-shots";
import { SceneSummary } from "@/components/plan/scene-summary";
import { UnavailableSheet } from "@/components/plan/unavailable-sheet";
import { Card } from "@/components/ui/card";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { usePermissions } from "@/hooks/use-project";
import { useScenes } from "@/hooks/use-scenes";
import { useShots } from "@/hooks/use-shots";
import { NEW_ROW_ID, NO_SCENE_ID } from "@/lib/plan/fields";
import { groupShotsByScene } from "@/lib/plan/scene-shots";

/** `dayId` is the day that a new scene starts on. */
export function SceneSheet({ sceneId, dayId }: { sceneId: string; dayId?: string }) {
  const { t } = useTranslation(["plan", "film"]);
  const { canEdit } = usePermissions();
  const scenes = useScenes();
  const scene = scenes.find(({ id }) => id === sceneId) ?? null;
  const shots = groupShotsByScene(useShots(), scenes).get(scene?.id ?? null) ?? [];

  if (sceneId === NEW_ROW_ID) {
    if (!canEdit) return <UnavailableSheet reason={t("editorsOnly")} />;
    return <NewSceneForm shootDayId={dayId ?? null} />;
  }
  if (!scene && sceneId !== NO_SCENE_ID) return <UnavailableSheet reason={t("scene.missing")} />;
  if (scene && canEdit) return <SceneEditor scene={scene} shots={shots} />;

  return (
    <SheetScreen title={scene ? t("film:sceneTitle", { number: scene.number }) : t("film:noScene")}>
      <Card>
        <SceneSummary scene={scene} shots={shots} />
      </Card>
      <SceneShots shots={shots} />
    </SheetScreen>
  );
}
