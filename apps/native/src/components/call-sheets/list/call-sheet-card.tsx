import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { getWeatherIcon } from "@/components/call-sheets/weather/weather-icon";
import { EmptySlot } from "@/components/plan/empty-slot";
import { GroupTitle } from "@/components/plan/group-title";
import { Card } from "@/components/ui/card";
import type { IconComponent } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useFormatDayDate } from "@/hooks/use-format-day-date";
import { usePlanActions } from "@/hooks/use-plan-actions";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { useScenes } from "@/hooks/use-scenes";
import { useCallSheet, useCrewCalls } from "@/hooks/use-schedule";
import type { LabelledDay } from "@/hooks/use-shoot-day";
import { getCurrentWeather } from "@/lib/call-sheets/conditions";
import { formatPlace, formatTemperatures } from "@/lib/call-sheets/format";
import { colors } from "@/lib/theme";

function Fact({ icon: Icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon size={16} color={colors.muted} />
      <Text variant="secondary">{text}</Text>
    </View>
  );
}

function SheetSummary({ day, sheet }: SheetProps) {
  const { t } = useTranslation(["callSheets", "plan"]);
  const { openDayRoute } = usePlanRoutes();
  const crewCount = useCrewCalls(sheet.id).length;
  const sceneCount = useScenes().filter((scene) => scene.shootDayId === day.id).length;
  const weather = getCurrentWeather(sheet, day.date);
  const temperatures = weather && formatTemperatures(weather, t);

  return (
    <PressableScale testID="call-sheet-card" onPress={() => openDayRoute("call-sheet", day.id)}>
      <Card divided>
        <View className="flex-row">
          <View className="gap-1 border-r border-border p-3.5">
            <Text variant="label">{t("generalCall")}</Text>
            <Text variant="title" className="font-mono-semibold text-primary">
              {sheet.generalCall}
            </Text>
          </View>
          <View className="flex-1 flex-row items-center gap-2 p-3.5">
            <IconMapPin size={20} color={colors.muted} />
            <Text variant="input" numberOfLines={3} className="min-w-0 flex-1 font-sans-medium">
              {formatPlace(sheet, t)}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1 px-3.5 py-3">
          <Fact icon={IconMovie} text={t("plan:sceneCount", { count: sceneCount })} />
          <Fact icon={IconUsers} text={t("crew.count", { count: crewCount })} />
          {temperatures ? <Fact icon={getWeatherIcon(weather)} text={temperatures} /> : null}
        </View>
      </Card>
    </PressableScale>
  );
}

export function CallSheetCard({ day }: { day: LabelledDay }) {
  const { t } = useTranslation("callSheets");
  const sheet = useCallSheet(day.id);
  const formatDayDate = useFormatDayDate();
  const { createCallSheet } = usePlanActions();

  return (
    <>
      <View className="flex-row px-0.5">
        <GroupTitle title={day.title} detail={formatDayDate(day.date)} />
      </View>
      {sheet ? (
        <SheetSummary day={day} sheet={sheet} />
      ) : (
        <EmptySlot
          icon={IconPlus}
          label={t("create")}
          aria-label={t("createForDay", { day: day.title })}
          onPress={() => createCallSheet(day.id)}
        />
      )}
    </>
  );
}
