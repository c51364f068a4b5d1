import { createMMKV, type MMKV } from "react-native-mmkv";

import { getSession } from "@/lib/session-state";

const instances = new Map<string, MMKV>();

export function getStorage(id: string): MMKV {
  const storage = instances.get(id) ?? createMMKV({ id });
  instances.set(id, storage);
  return storage;
}

/** Holds settings that outlive a sign-out. */
export const deviceStorage = getStorage("device");

/**
 * Holds one account's data, and is cleared on sign-out. Screens that unmount after a sign-out get
 * a scratch instance that no account reads.
 */
export function getAccountStorage(userId = getSession()?.user.id ?? "signed-out"): MMKV {
  return getStorage(`account.${userId}`);
}

/** Stores a value that the app can work without, so a failed write on a full device is ignored. */
export function storeOptionalValue(storage: MMKV, key: string, value: string): void {
  try {
    storage.set(key, value);
  } catch {
    // The previous value stays.
  }
}
