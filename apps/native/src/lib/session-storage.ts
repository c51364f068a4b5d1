import * as SecureStore from "expo-secure-store";

const SESSION_KEY = "takeboard.session";

// The default keychain class is unreadable while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readStoredSession(): string | null {
  return SecureStore.getItem(SESSION_KEY, OPTIONS);
}

export function writeStoredSession(json: string): void {
  SecureStore.setItem(SESSION_KEY, json, OPTIONS);
}
