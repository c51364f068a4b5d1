import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { createElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getWeatherIcon } from "@/components/call-sheets/weather/weather-icon";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import { formatTemperatures, formatWeatherSummary } from "@/lib/call-sheets/format";
import type { Conditions } from "@/lib/call-sheets/weather-status";
import { formatDate, toWallClockDate, toWallClockTime } from "@/lib/format/date";
import { colors } from "@/lib/theme";

function formatFetchTime(timestamp: string, language: string): string {
  const instant = new Date(timestamp);
  const isToday = toWallClockDate(instant) === toWallClockDate(new Date());
  return isToday ? toWallClockTime(instant) : formatDate(timestamp, language, "short");
}

export function WeatherReadout({ weather, status }: Pick<Conditions, "weather" | "status">) {
  const { t, i18n } = useTranslation("callSheets");
  const { canEdit } = usePermissions();

  if (status === "loading") {
    return (
      <View accessible aria-busy aria-label={t("weather.status.loading")} className="gap-2">
        <Skeleton className="h-6 w-32" />
        <Skeleton className="h-3.5 w-24" />
        <Skeleton className="h-3 w-20" />
      </View>
    );
  }

  if (!weather) {
    // ConditionsPanel explains "failed" and "outdated" in a row of their own.
    const hasOwnRow = status === null || status === "failed" || status === "outdated";
    const isEditorPrompt = status === "incomplete" || status === "notConfigured";
    return (
      <View className="flex-row items-center gap-2.5">
        <IconCloudOff size={22} color={colors.muted} strokeWidth={1.75} />
        <Text variant="secondary" className="flex-1">
          {t(
            hasOwnRow || (isEditorPrompt && !canEdit) ? "weather.none" : `weather.status.${status}`,
          )}
        </Text>
      </View>
    );
  }

  const { weatherSummary, isWeatherManual, weatherFetchedAt } = weather;
  return (
    <View>
      <View className="mb-1 flex-row flex-wrap items-center gap-x-1.5">
        {createElement(getWeatherIcon(weather), { size: 24, color: colors.foreground })}
        <Text variant="heading" className="font-mono-semibold">
          {formatTemperatures(weather, t)}
        </Text>
      </View>
      <Text variant="secondary" className="text-foreground">
        {formatWeatherSummary(weatherSummary, t)}
      </Text>
      <Text variant="caption">
        {isWeatherManual || !weatherFetchedAt
          ? t("weather.manual")
          : t("weather.updated", { time: formatFetchTime(weatherFetchedAt, i18n.language) })}
      </Text>
    </View>
  );
}
