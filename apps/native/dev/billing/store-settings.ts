import { atom, getDefaultStore } from "jotai";

import { getSession } from "@/lib/session-state";

export const STORE_MODES = ["approve", "decline", "pending", "fail", "unavailable"] as const;

/** How the fake store answers on this device. */
export const storeModeAtom = atom<(typeof STORE_MODES)[number]>("approve");
/** Whether the device uses the store account that all users share, to try a restore across accounts. */
export const isStoreAccountSharedAtom = atom(false);

/** By default each user has their own store account, the same on all of their devices. */
export function getStoreAccount(): string {
  const isShared = getDefaultStore().get(isStoreAccountSharedAtom);
  return isShared ? "shared" : (getSession()?.user.id ?? "signed-out");
}
