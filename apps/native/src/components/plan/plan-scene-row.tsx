import IconCalendarPlus from "@tabler/icons-react-native/IconCalendarPlus";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";

import { ActionRow } from "@/components/plan/action-row";
import { SceneSummary } from "@/components/plan/scene-summary";
import { Divider } from "@/components/ui/card";
import { Menu } from "@/components/ui/menu";
import { useDayMenuItems } from "@/hooks/use-day-menu-items";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import type { Scene } from "@/lib/api/types";
import { formatSceneName } from "@/lib/format/scene";
import type { SceneRow } from "@/lib/plan/plan-rows";
import { cn } from "@/utils/cn";
import { haptics } from "@/utils/haptics";

function AssignDayMenu({ scene }: { scene: Scene }) {
  const { t, i18n } = useTranslation("plan");
  const { updateRow } = useProjectActions();
  const items = useDayMenuItems(null, (shootDayId) =>
    updateRow("scenes", scene.id, { shootDayId }),
  );

  return (
    <Menu
      isStretched
      items={items}
      label={t("assignSceneToDay", { scene: formatSceneName(scene, i18n.language) })}
    >
      <ActionRow icon={IconCalendarPlus} label={t("assignToDay")} />
    </Menu>
  );
}

/** The rows of a day join into one card. An unscheduled scene is a dashed card of its own. */
export function PlanSceneRow({ row }: { row: SceneRow }) {
  const { scene, isScheduled, isFirst, isLast } = row;
  const { canEdit } = usePermissions();
  const { openScene } = usePlanRoutes();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();

  function handleLongPress(): void {
    haptics.selection();
    startDrag();
  }

  return (
    <View className={cn("px-4", !isScheduled && "pb-2.5")}>
      <View
        testID={isDragged ? "dragged-scene" : `scene-${scene.number}`}
        className={cn(
          "overflow-hidden",
          isScheduled
            ? "border-x border-b border-border bg-card"
            : "rounded-xl border border-dashed border-input bg-background",
          isFirst && "rounded-t-xl border-t",
          isLast && "rounded-b-xl",
          isDragged && "rounded-xl border border-solid border-primary",
        )}
      >
        <Pressable
          role="button"
          className="active:bg-surface-elevated web:touch-pan-y"
          onPress={() => openScene(scene.id)}
          onLongPress={canEdit ? handleLongPress : undefined}
        >
          <SceneSummary scene={scene} />
        </Pressable>
        {canEdit && !isScheduled && (
          <>
            <Divider />
            <AssignDayMenu scene={scene} />
          </>
        )}
      </View>
    </View>
  );
}
