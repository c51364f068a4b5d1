import { useQuery } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useEffect } from "react";

import { PROFILE_QUERY_KEY, reportDeviceLanguage, syncProfile } from "@/lib/account/profile";
import { resolveLanguage } from "@/lib/i18n/language";

/** Syncs the name and language on start, on reconnect and on a return to the foreground. */
export function ProfileSync(): null {
  useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: syncProfile, meta: { persist: true } });

  const deviceLanguage = resolveLanguage("system", useLocales());
  useEffect(() => reportDeviceLanguage(deviceLanguage), [deviceLanguage]);

  return null;
}
