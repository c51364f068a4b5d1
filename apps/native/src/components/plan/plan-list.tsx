import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReorderableList from "react-native-reorderable-list";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DayHeader } from "@/components/plan/day-header";
import { GroupTitle } from "@/components/plan/group-title";
import { PlanFooter } from "@/components/plan/plan-footer";
import { PlanSceneRow } from "@/components/plan/plan-scene-row";
import { READING_WIDTH } from "@/components/ui/scroll-screen";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useReorderGesture } from "@/hooks/use-reorder-gesture";
import { useScenes } from "@/hooks/use-scenes";
import { useShootDays } from "@/hooks/use-schedule";
import { createPlanRows, getSceneMove, type PlanRow } from "@/lib/plan/plan-rows";
import { groupScenesByDay } from "@/lib/plan/scene-groups";

function UnscheduledHeader({ sceneCount }: { sceneCount: number }) {
  const { t } = useTranslation("plan");
  return (
    <View className="flex-row px-4.5 pt-2">
      <GroupTitle
        title={t("unscheduled")}
        detail={sceneCount > 0 ? t("sceneCount", { count: sceneCount }) : undefined}
      />
    </View>
  );
}

export function PlanList() {
  const days = useShootDays();
  const scenes = useScenes();
  const rows = createPlanRows(groupScenesByDay(days, scenes));
  const { moveRow, updateRow } = useProjectActions();
  const panGesture = useReorderGesture();
  const insets = useSafeAreaInsets();

  function handleReorder(indexes: { from: number; to: number }): void {
    const move = getSceneMove(rows, scenes, indexes);
    if (!move) return;
    const { scene, shootDayId, afterId } = move;
    if (shootDayId !== scene.shootDayId) updateRow("scenes", scene.id, { shootDayId });
    if (afterId !== undefined) moveRow("scenes", scene.id, afterId);
  }

  function renderRow({ item: row }: { item: PlanRow }) {
    if (row.type === "scene") return <PlanSceneRow row={row} />;
    if (!row.day) return <UnscheduledHeader sceneCount={row.sceneCount} />;
    return <DayHeader day={row.day} dayIndex={row.dayIndex} sceneCount={row.sceneCount} />;
  }

  return (
    <ReorderableList
      testID="plan-list"
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      windowSize={5}
      shouldUpdateActiveItem
      onReorder={handleReorder}
      panGesture={panGesture}
      ListFooterComponent={<PlanFooter />}
      contentContainerStyle={{
        width: "100%",
        maxWidth: READING_WIDTH,
        alignSelf: "center",
        paddingBottom: insets.bottom + 24,
      }}
    />
  );
}
