import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { Platform } from "react-native";

import { useSession } from "@/hooks/use-session";
import { i18n } from "@/lib/i18n";
import { resolveLanguage } from "@/lib/i18n/language";

/** Applies the account's language, or the device's while the preference is "system". */
export function useLanguageSync(): void {
  const language = resolveLanguage(useSession()?.user.locale ?? "system", useLocales());

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    // Browsers choose Simplified or Traditional glyph forms from the document's language.
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);
}
