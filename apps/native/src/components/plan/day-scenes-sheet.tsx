import { FlashList } from "@shopify/flash-list";
import IconCircle from "@tabler/icons-react-native/IconCircle";
import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { SceneBadge } from "@/components/frame/scene-badge";
import { UnavailableSheet } from "@/components/plan/unavailable-sheet";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/use-go-back";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useScenes } from "@/hooks/use-scenes";
import { useShootDay } from "@/hooks/use-shoot-day";
import type { Scene } from "@/lib/api/types";
import { formatSceneName } from "@/lib/format/scene";
import { colors } from "@/lib/theme";
import { haptics } from "@/utils/haptics";

function SceneCheckbox({ scene, dayId }: { scene: Scene; dayId: string }) {
  const { t, i18n } = useTranslation("plan");
  const { updateRow } = useProjectActions();
  const assignedDay = useShootDay(scene.shootDayId ?? "");
  const isChecked = scene.shootDayId === dayId;
  const Icon = isChecked ? IconCircleCheckFilled : IconCircle;

  function toggleScene(): void {
    haptics.selection();
    updateRow("scenes", scene.id, { shootDayId: isChecked ? null : dayId });
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-surface-elevated"
      onPress={toggleScene}
    >
      <SceneBadge number={scene.number} />
      <View className="flex-1">
        <Text numberOfLines={1}>{formatSceneName(scene, i18n.language)}</Text>
        <Text variant="secondary" numberOfLines={1}>
          {[assignedDay?.title ?? t("unscheduled"), scene.locationNote].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <Icon size={24} color={isChecked ? colors.primary : colors.input} />
    </Pressable>
  );
}

export function DayScenesSheet({ dayId }: { dayId: string }) {
  const { t } = useTranslation(["plan", "common"]);
  const { canEdit } = usePermissions();
  const day = useShootDay(dayId);
  const scenes = useScenes();
  const { openNewScene } = usePlanRoutes();
  const goBack = useGoBack();

  if (!canEdit) return <UnavailableSheet reason={t("editorsOnly")} />;
  if (!day) return <UnavailableSheet reason={t("day.missing")} />;

  const footer = (
    <View className="flex-row gap-2">
      <Button
        label={t("addScene")}
        icon={IconPlus}
        variant="secondary"
        className="flex-1"
        onPress={() => openNewScene(dayId)}
      />
      <Button label={t("common:done")} className="flex-1" onPress={goBack} />
    </View>
  );

  return (
    <SheetScreen
      title={t("dayScenes.title", { day: day.title })}
      scrollable={false}
      footer={footer}
    >
      {scenes.length === 0 ? (
        <EmptyState
          icon={IconMovie}
          title={t("dayScenes.emptyTitle")}
          message={t("dayScenes.emptyMessage")}
        />
      ) : (
        <FlashList
          nestedScrollEnabled
          data={scenes}
          keyExtractor={(scene) => scene.id}
          renderItem={({ item }) => <SceneCheckbox scene={item} dayId={dayId} />}
        />
      )}
    </SheetScreen>
  );
}
