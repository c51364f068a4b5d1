import type { TFunction } from "i18next";

import {
  formatPlace,
  formatSunset,
  formatTemperatures,
  formatWeatherSummary,
  NO_VALUE,
} from "@/lib/call-sheets/format";
import type { CallSheetData } from "@/lib/call-sheets/pdf/call-sheet-data";
import type { Conditions } from "@/lib/call-sheets/weather-status";
import { type Html, html } from "@/lib/documents/html";
import { renderPrintIcon } from "@/lib/documents/print-icon";
import { formatCoordinate, getCoordinate } from "@/lib/map/coordinate";

type Translate = TFunction<"callSheets">;

// Path data of Tabler icons.
const SUN_ON_HORIZON = "M3 17h1m16 0h1m-15.4-6.4l.7.7m12.1-.7l-.7.7m-9.7 5.7a4 4 0 0 1 8 0M3 21h18";
const ICONS = {
  weather: "M7 18a4.6 4.4 0 0 1 0-9a5 4.5 0 0 1 11 2h1a3.5 3.5 0 0 1 0 7h-12",
  temperature: "M10 13.5a4 4 0 1 0 4 0v-8.5a2 2 0 0 0-4 0v8.5M10 9h4",
  sun: "M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M3 12h1m8-9v1m8 8h1m-9 8v1m-6.4-15.4l.7.7m12.1-.7l-.7.7m0 11.4l.7.7m-12.1-.7l-.7.7",
  sunrise: `${SUN_ON_HORIZON}M12 9v-6l3 3m-6 0l3-3`,
  sunset: `${SUN_ON_HORIZON}M12 3v6l3-3m-6 0l3 3`,
};

function renderFact(label: string, icon: keyof typeof ICONS, text: string, className = ""): Html {
  return html`<div class="fact">
    <p class="label">${label}</p>
    <strong class="${className}">${renderPrintIcon(ICONS[icon])}${text || NO_VALUE}</strong>
  </div>`;
}

function renderWeather({ weather, status }: Conditions, t: Translate): Html[] {
  if (!weather) {
    const text = status === "notYetAvailable" ? t("weather.status.notYetAvailable") : "";
    return [renderFact(t("weather.title"), "weather", text)];
  }
  const icon = weather.weatherSummary === "clear" ? "sun" : "weather";
  return [
    renderFact(t("weather.title"), icon, formatWeatherSummary(weather.weatherSummary, t)),
    renderFact(t("pdf.temperature"), "temperature", formatTemperatures(weather, t), "mono"),
  ];
}

function renderSunTimes({ sunTimes }: Conditions, t: Translate): Html[] {
  if (sunTimes?.dayType === "polarDay" || sunTimes?.dayType === "polarNight") {
    const label = `${t("sun.sunrise")} / ${t("sun.sunset")}`;
    return [renderFact(label, "sun", t(`sun.${sunTimes.dayType}`))];
  }
  return [
    renderFact(t("sun.sunrise"), "sunrise", sunTimes?.sunrise ?? "", "mono"),
    renderFact(t("sun.sunset"), "sunset", sunTimes ? formatSunset(sunTimes, t) : "", "mono"),
  ];
}

/** The box under the masthead: general call, location, weather and sun times. */
export function renderOverview({ sheet, conditions }: CallSheetData, t: Translate): Html {
  const pin = getCoordinate(sheet);
  const coordinateText = pin && sheet.placeName ? formatCoordinate(pin) : "";

  return html`<section class="overview">
    <div class="general-call">
      <p class="label">${t("generalCall")}</p>
      <strong class="mono">${sheet.generalCall}</strong>
    </div>
    <div class="details">
      <div class="location">
        <p class="label">${t("location.title")}</p>
        <div>
          <strong>${formatPlace(sheet, t)}</strong>
          <span class="mono muted">${coordinateText}</span>
        </div>
      </div>
      <div class="facts">${renderWeather(conditions, t)}${renderSunTimes(conditions, t)}</div>
    </div>
  </section>`;
}
