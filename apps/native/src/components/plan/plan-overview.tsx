import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlanList } from "@/components/plan/plan-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-title";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import { useScenes } from "@/hooks/use-scenes";
import { useShootDays } from "@/hooks/use-schedule";
import { useShotIds } from "@/hooks/use-shots";
import { NEW_ROW_ID } from "@/lib/plan/fields";

function PlanEmptyState() {
  const { t } = useTranslation("plan");
  const { canEdit } = usePermissions();
  const { openNewScene } = usePlanRoutes();

  return (
    <ScrollScreen>
      <EmptyState
        icon={IconCalendarEvent}
        title={t(canEdit ? "empty.title" : "empty.readOnlyTitle")}
        message={t(canEdit ? "empty.message" : "empty.readOnlyMessage")}
        action={
          canEdit && <Button label={t("addScene")} icon={IconPlus} onPress={() => openNewScene()} />
        }
      />
    </ScrollScreen>
  );
}

export function PlanOverview() {
  const { t } = useTranslation(["plan", "common"]);
  const { canEdit } = usePermissions();
  const { openDayRoute } = usePlanRoutes();
  const isEmpty = useShootDays().length + useScenes().length + useShotIds().length === 0;

  const addDayButton = canEdit && (
    <Button
      label={t("addDay")}
      icon={IconPlus}
      variant="secondary"
      size="sm"
      onPress={() => openDayRoute("days", NEW_ROW_ID)}
    />
  );

  return (
    <Screen edges={[]}>
      <View className="px-4">
        <ScreenTitle title={t("common:navigation.plan")} accessory={addDayButton} />
      </View>
      {isEmpty ? <PlanEmptyState /> : <PlanList />}
    </Screen>
  );
}
