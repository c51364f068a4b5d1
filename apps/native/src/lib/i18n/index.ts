import "./intl-polyfills";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";
import { zhHans } from "@/locales/zh-Hans";
import { zhHant } from "@/locales/zh-Hant";

import { type Language, resolveLanguage } from "./language";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, "zh-Hans": zhHans, "zh-Hant": zhHant },
  lng: resolveLanguage("system", getLocales()),
  fallbackLng: "en",
  load: "currentOnly",
  defaultNS: "common",
  initAsync: false,
  // React and the document templates escape values themselves.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}
