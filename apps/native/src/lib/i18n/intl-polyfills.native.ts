// Each polyfill depends on the previous one, and its locale data must follow it.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/zh.js";
import "@formatjs/intl-datetimeformat/polyfill.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/locale-data/zh-Hans.js";
import "@formatjs/intl-datetimeformat/locale-data/zh-Hant.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

type PolyfilledDateTimeFormat = { __setDefaultTimeZone?: (timeZone: string) => void };

/** The DateTimeFormat polyfill cannot read the device's time zone, and defaults to UTC. */
function applyDeviceTimeZone(): void {
  const [{ timeZone }] = getCalendars();
  if (timeZone) (Intl.DateTimeFormat as PolyfilledDateTimeFormat).__setDefaultTimeZone?.(timeZone);
}

applyDeviceTimeZone();
AppState.addEventListener("change", applyDeviceTimeZone);
