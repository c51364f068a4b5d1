import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { SunReadout } from "@/components/call-sheets/weather/sun-readout";
import { WeatherReadout } from "@/components/call-sheets/weather/weather-readout";
import { Button } from "@/components/ui/button";
import type { IconComponent } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import type { SheetConditions } from "@/hooks/use-sheet-conditions";
import type { CallSheet } from "@/lib/api/types";
import { formatTimeZone } from "@/lib/call-sheets/format";
import { colors } from "@/lib/theme";

type FootnoteProps = { icon: IconComponent; text: string; label?: string; onPress?: () => void };

function Footnote({ icon: Icon, text, label, onPress }: FootnoteProps) {
  return (
    <Pressable
      role={onPress && "button"}
      aria-label={label}
      disabled={!onPress}
      className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-70"
      onPress={onPress}
    >
      <Icon size={14} color={colors.muted} />
      <Text variant="caption" className="shrink">
        {text}
      </Text>
    </Pressable>
  );
}

type ConditionsPanelProps = { sheet: CallSheet; conditions: SheetConditions };

export function ConditionsPanel({ sheet, conditions }: ConditionsPanelProps) {
  const { t } = useTranslation(["callSheets", "common"]);
  const { canEdit } = usePermissions();
  const { openDayRoute } = usePlanRoutes();
  const { weather, sunTimes, timeZone, status, isFetching, retry } = conditions;
  const openWeather = () => openDayRoute("weather", sheet.id);

  return (
    <View testID="conditions" className="px-3.5 pt-3">
      {/* Weather that is too wide to share the row moves the sun times below it. */}
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-center gap-2">
        <View className={weather ? "max-w-full grow" : "flex-1"}>
          <WeatherReadout weather={weather} status={status} />
        </View>
        {sunTimes && <SunReadout sunTimes={sunTimes} generalCall={sheet.generalCall} />}
      </View>
      {status === "failed" && (
        <Notice
          variant="error"
          className="mt-3 py-1"
          message={t("weather.status.failed")}
          action={
            <Button
              label={t("common:retry")}
              variant="ghost"
              size="sm"
              loading={isFetching}
              onPress={retry}
            />
          }
        />
      )}
      {status === "outdated" && canEdit && (
        <Notice
          className="mt-3 py-1"
          message={t("weather.status.outdated")}
          action={
            <Button label={t("weather.review")} variant="ghost" size="sm" onPress={openWeather} />
          }
        />
      )}
      <View className="min-h-3 flex-row flex-wrap justify-between gap-x-3">
        {canEdit && <Footnote icon={IconPencil} text={t("weather.edit")} onPress={openWeather} />}
        {timeZone !== "" && (
          <Footnote
            icon={IconWorld}
            text={formatTimeZone(timeZone)}
            label={`${t("timeZone.title")} ${formatTimeZone(timeZone)}`}
            onPress={canEdit ? () => openDayRoute("time-zone", sheet.id) : undefined}
          />
        )}
      </View>
    </View>
  );
}
