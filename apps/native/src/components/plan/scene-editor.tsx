import { useTranslation } from "react-i18next";

import { RowActions } from "@/components/plan/row-actions";
import { SceneFields } from "@/components/plan/scene-fields";
import { SceneShots } from "@/components/plan/scene-shots";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useRowForm } from "@/hooks/use-row-form";
import { useScenes } from "@/hooks/use-scenes";
import { useShootDays } from "@/hooks/use-schedule";
import type { Scene, Shot } from "@/lib/api/types";
import { confirm } from "@/lib/confirm";
import { formatSceneName } from "@/lib/format/scene";
import { sceneSchema } from "@/lib/plan/fields";
import { groupScenesByDay } from "@/lib/plan/scene-groups";

export function SceneEditor({ scene, shots }: { scene: Scene; shots: readonly Shot[] }) {
  const { t, i18n } = useTranslation(["plan", "film", "common"]);
  const { updateRow, deleteRow } = useProjectActions();
  const { number, name, locationNote, timeOfDay, shootDayId } = scene;
  const form = useRowForm({
    initialValues: { number, name, locationNote, timeOfDay, shootDayId },
    schema: sceneSchema,
    onSave: (_values, changes) => updateRow("scenes", scene.id, changes),
  });
  const siblingIds = groupScenesByDay(useShootDays(), useScenes())
    .map((group) => group.scenes.map(({ id }) => id))
    .find((ids) => ids.includes(scene.id));

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("scene.deleteTitle", { scene: formatSceneName(scene, i18n.language) }),
      message: t("scene.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    form.close();
    deleteRow("scenes", scene.id);
  }

  return (
    <SheetScreen
      title={t("film:sceneTitle", { number })}
      footer={
        <RowActions
          table="scenes"
          rowId={scene.id}
          siblingIds={siblingIds ?? []}
          deleteLabel={t("scene.delete")}
          onDelete={confirmDelete}
          onSave={form.save}
        />
      }
    >
      <SceneShots shots={shots} />
      <SceneFields form={form} />
    </SheetScreen>
  );
}
