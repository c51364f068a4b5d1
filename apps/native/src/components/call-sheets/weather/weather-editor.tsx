import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { Button } from "@/components/ui/button";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { TextField } from "@/components/ui/text-field";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useRowForm } from "@/hooks/use-row-form";
import { createWeatherKey, getCurrentWeather } from "@/lib/call-sheets/conditions";
import {
  EMPTY_WEATHER,
  manualWeatherSchema,
  SHEET_TEXT_LIMITS,
  temperatureInputSchema,
} from "@/lib/call-sheets/fields";
import { formatWeatherSummary } from "@/lib/call-sheets/format";

const TEMPERATURE_FIELDS = [
  { field: "tempMinC", labelKey: "weather.tempMin" },
  { field: "tempMaxC", labelKey: "weather.tempMax" },
] as const;

export function WeatherEditor({ day, sheet }: SheetProps) {
  const { t } = useTranslation(["callSheets", "common"]);
  const { updateRow } = useProjectActions();
  const weather = sheet.isWeatherManual ? sheet : getCurrentWeather(sheet, day.date);

  const clearWeather = () => updateRow("callSheets", sheet.id, EMPTY_WEATHER);
  const { values, setValues, isInvalid, save, close } = useRowForm({
    initialValues: {
      weatherSummary: formatWeatherSummary(weather?.weatherSummary ?? "", t),
      tempMinC: String(weather?.tempMinC ?? ""),
      tempMaxC: String(weather?.tempMaxC ?? ""),
    },
    schema: manualWeatherSchema,
    onSave: (manualWeather) =>
      Object.values(manualWeather).every((value) => value === "" || value === null)
        ? clearWeather()
        : updateRow("callSheets", sheet.id, {
            ...manualWeather,
            isWeatherManual: true,
            weatherFetchedAt: null,
            weatherKey: createWeatherKey({ ...sheet, date: day.date }),
          }),
  });

  function getTemperatureError(field: "tempMinC" | "tempMaxC"): string | null {
    if (!isInvalid(field)) return null;
    const isInRange = temperatureInputSchema.safeParse(values[field]).success;
    return t(isInRange ? "weather.tempOrder" : "weather.tempInvalid");
  }

  const footer = (
    <>
      <Button label={t("common:save")} onPress={save} />
      {sheet.isWeatherManual && (
        <Button
          label={t("weather.useForecast")}
          variant="ghost"
          onPress={() => clearWeather() && close()}
        />
      )}
    </>
  );

  return (
    <SheetScreen title={t("weather.title")} footer={footer}>
      <TextField
        label={t("weather.summary")}
        placeholder={t("weather.summaryPlaceholder")}
        hint={t("weather.manualHint")}
        value={values.weatherSummary}
        maxCodePoints={SHEET_TEXT_LIMITS.weatherSummary}
        onChangeText={(weatherSummary) => setValues({ weatherSummary })}
      />
      <View className="flex-row gap-3">
        {TEMPERATURE_FIELDS.map(({ field, labelKey }) => (
          <TextField
            key={field}
            label={t(labelKey)}
            // The iOS number pads have no minus sign.
            keyboardType={process.env.EXPO_OS === "android" ? "numeric" : "numbers-and-punctuation"}
            className="flex-1"
            inputClassName="font-mono"
            value={values[field]}
            error={getTemperatureError(field)}
            onChangeText={(text) => setValues({ [field]: text })}
          />
        ))}
      </View>
    </SheetScreen>
  );
}
