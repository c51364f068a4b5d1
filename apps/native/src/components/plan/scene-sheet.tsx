import { useTranslation } from "react-i18next";

import { NewSceneForm } from "@/components/plan/new-scene-form";
import { SceneEditor } from "@/components/plan/scene-editor";
import { SceneShots } from "@/components/plan/scene-shots";
import { SceneSummary } from "@/components/plan/scene-summary";
import { UnavailableSheet } from "@/components/plan/unavailable-sheet";
import { Card } from "@/components/ui/card";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { usePermissions } from "@/hooks/use-project";
import { useScene, useSceneShots } from "@/hooks/use-scenes";
import { NEW_ROW_ID, NO_SCENE_ID } from "@/lib/plan/fields";

/** `dayId` is the day that a new scene starts on. */
export function SceneSheet({ sceneId, dayId }: { sceneId: string; dayId?: string }) {
  const { t } = useTranslation(["plan", "film"]);
  const { canEdit } = usePermissions();
  const scene = useScene(sceneId) ?? null;
  const shots = useSceneShots(scene?.id ?? null);

  if (sceneId === NEW_ROW_ID) {
    if (!canEdit) return <UnavailableSheet reason={t("editorsOnly")} />;
    return <NewSceneForm shootDayId={dayId ?? null} />;
  }
  if (!scene && sceneId !== NO_SCENE_ID) return <UnavailableSheet reason={t("scene.missing")} />;
  if (scene && canEdit) return <SceneEditor scene={scene} shots={shots} />;

  return (
    <SheetScreen title={scene ? t("film:sceneTitle", { number: scene.number }) : t("film:noScene")}>
      <Card>
        <SceneSummary scene={scene} isExpanded />
      </Card>
      <SceneShots shots={shots} />
    </SheetScreen>
  );
}
