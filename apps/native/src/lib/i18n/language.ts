import type { Locale } from "expo-localization";

export type Language = "en" | "zh-Hans" | "zh-Hant";
export type LanguagePreference = Language | "system";
export type DeviceLocale = Pick<Locale, "languageCode" | "languageScriptCode" | "languageTag">;

const TRADITIONAL_REGION_PATTERN = /-(TW|HK|MO)\b/i;

function getChineseLanguage({ languageScriptCode, languageTag }: DeviceLocale): Language {
  if (languageScriptCode) return languageScriptCode === "Hant" ? "zh-Hant" : "zh-Hans";
  return TRADITIONAL_REGION_PATTERN.test(languageTag) ? "zh-Hant" : "zh-Hans";
}

/** Resolve `preference`. "system" takes the first supported entry of `deviceLocales`, else English. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLocales: DeviceLocale[],
): Language {
  if (preference !== "system") return preference;
  const locale = deviceLocales.find(
    ({ languageCode }) => languageCode === "zh" || languageCode === "en",
  );
  return locale?.languageCode === "zh" ? getChineseLanguage(locale) : "en";
}
