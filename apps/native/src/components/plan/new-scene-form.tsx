import { useTranslation } from "react-i18next";

import { SceneFields } from "@/components/plan/scene-fields";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useRowForm } from "@/hooks/use-row-form";
import { useScenes } from "@/hooks/use-scenes";
import { getNewSceneValues, sceneSchema } from "@/lib/plan/fields";
import { MAX_SCENES_PER_PROJECT } from "@/lib/shots/fields";

export function NewSceneForm({ shootDayId }: { shootDayId: string | null }) {
  const { t } = useTranslation("plan");
  const scenes = useScenes();
  const { createRow } = useProjectActions();
  const form = useRowForm({
    initialValues: { ...getNewSceneValues(scenes), shootDayId },
    schema: sceneSchema,
    onSave: (values) => createRow("scenes", values),
  });
  const isFull = scenes.length >= MAX_SCENES_PER_PROJECT;

  return (
    <SheetScreen
      title={t("scene.newTitle")}
      footer={<Button label={t("addScene")} disabled={isFull} onPress={form.save} />}
    >
      {isFull && <Notice message={t("scene.limitReached", { max: MAX_SCENES_PER_PROJECT })} />}
      <SceneFields form={form} />
    </SheetScreen>
  );
}
