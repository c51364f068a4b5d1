import { getLocales } from "expo-localization";

import { api, unwrapResponse } from "@/lib/api/client";
import type { User } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { type Language, type LanguagePreference, resolveLanguage } from "@/lib/i18n/language";
import { queryClient } from "@/lib/query-client";
import { getSession, updateSessionUser } from "@/lib/session";
import { getAccountStorage, storeOptionalValue } from "@/lib/storage";

export const PROFILE_QUERY_KEY = ["profile"];
const PENDING_LOCALE_KEY = "pendingLocale";
const DEVICE_LANGUAGE_KEY = "deviceLanguage";

function getPendingLocale(): LanguagePreference | undefined {
  return getAccountStorage().getString(PENDING_LOCALE_KEY) as LanguagePreference | undefined;
}

/** Stores `user` in the session, unless the account changed while the request was in flight. */
function applyUser(user: User): void {
  if (user.id !== getSession()?.user.id) return;
  if (user.locale === getPendingLocale()) getAccountStorage().remove(PENDING_LOCALE_KEY);
  updateSessionUser({ ...user, locale: getPendingLocale() ?? user.locale });
}

/** Sends a language that was chosen offline, and adopts the changes of other devices. */
export async function syncProfile({ signal }: { signal: AbortSignal }): Promise<User> {
  const locale = getPendingLocale();
  const user = await unwrapResponse(
    locale ? api.PATCH("/me", { body: { locale } }) : api.GET("/me"),
  );
  if (!signal.aborted) applyUser(user);
  return user;
}

/** Takes effect at once on this device, and reaches the account when there is a connection. */
export function setLanguagePreference(locale: LanguagePreference): void {
  storeOptionalValue(getAccountStorage(), PENDING_LOCALE_KEY, locale);
  updateSessionUser({ locale });
  // The request's Accept-Language header tells the server what "system" resolves to.
  void i18n.changeLanguage(resolveLanguage(locale, getLocales()));
  void queryClient.resetQueries({ queryKey: PROFILE_QUERY_KEY });
}

/** Keeps e-mails and pushes in the device's language after it changes. Sign-in reports the first. */
export function reportDeviceLanguage(language: Language): void {
  const previousLanguage = getAccountStorage().getString(DEVICE_LANGUAGE_KEY) ?? language;
  storeOptionalValue(getAccountStorage(), DEVICE_LANGUAGE_KEY, language);
  if (language !== previousLanguage && getSession()?.user.locale === "system") {
    setLanguagePreference("system");
  }
}

export async function saveDisplayName(displayName: string): Promise<void> {
  const user = await unwrapResponse(api.PATCH("/me", { body: { displayName } }));
  // A read that started before the write would restore the previous name.
  await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  applyUser(user);
}
