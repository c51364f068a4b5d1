import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { TextAction } from "@/components/call-sheets/text-action";
import { SceneBadge } from "@/components/frame/scene-badge";
import { TimeOfDayLabel } from "@/components/frame/time-of-day-label";
import { ReadOnlyEmptySlot } from "@/components/plan/empty-slot";
import { SceneSize } from "@/components/plan/scene-totals";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import { useScenes, useSceneTotals } from "@/hooks/use-scenes";
import type { Scene } from "@/lib/api/types";
import { formatSceneName } from "@/lib/format/scene";

function SceneRow({ scene }: { scene: Scene }) {
  const { i18n } = useTranslation();
  const { openScene } = usePlanRoutes();
  const totals = useSceneTotals(scene.id);

  return (
    <Pressable
      role="button"
      className="min-h-11 flex-row items-center gap-2 px-3.5 py-2 active:bg-selected"
      onPress={() => openScene(scene.id)}
    >
      <SceneBadge number={scene.number} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text numberOfLines={1} className="max-w-full font-sans-medium">
          {formatSceneName(scene, i18n.language)}
        </Text>
        <TimeOfDayLabel timeOfDay={scene.timeOfDay} />
        <SceneSize totals={totals} className="ml-auto" />
      </View>
    </Pressable>
  );
}

export function ScenesSection({ dayId }: { dayId: string }) {
  const { t } = useTranslation(["callSheets", "plan"]);
  const { canEdit } = usePermissions();
  const { openDayRoute } = usePlanRoutes();
  const scenes = useScenes().filter((scene) => scene.shootDayId === dayId);

  const chooseAction = canEdit && (
    <View className="-my-1">
      <TextAction
        icon={IconCalendarEvent}
        label={t("fromPlan")}
        onPress={() => openDayRoute("day-scenes", dayId)}
      />
    </View>
  );

  return (
    <Section title={t("scenes")} action={chooseAction}>
      {scenes.length === 0 ? (
        <ReadOnlyEmptySlot message={t("plan:noScenesOnDay")} />
      ) : (
        <Card divided>
          {scenes.map((scene) => (
            <SceneRow key={scene.id} scene={scene} />
          ))}
        </Card>
      )}
    </Section>
  );
}
