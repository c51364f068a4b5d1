import { getDefaultStore } from "jotai";

import { api } from "@/lib/api/client";
import type { User } from "@/lib/api/types";
import { expiredUserIdAtom, getSession, type Session, setSession } from "@/lib/session-state";
import { getAccountStorage } from "@/lib/storage";
import { clearAccountData } from "@/lib/sync/local-data";

export { getSession, type Session } from "@/lib/session-state";

const store = getDefaultStore();
const signOutCallbacks = new Set<() => unknown>();

export function startSession(session: Session): void {
  getAccountStorage("signed-out").clearAll();
  store.set(expiredUserIdAtom, null);
  setSession(session);
}

export function updateSessionUser(values: Partial<User>): void {
  const session = getSession();
  if (session) setSession({ ...session, user: { ...session.user, ...values } });
}

/** `callback` is awaited while the session is still valid. Returns a function that unregisters it. */
export function onBeforeSignOut(callback: () => unknown): () => void {
  signOutCallbacks.add(callback);
  return () => void signOutCallbacks.delete(callback);
}

/** Deletes the account's data from this device, pending edits included. Works offline. */
export async function signOut(): Promise<void> {
  const session = getSession();
  // Deleting the account can expire the session before this runs.
  const userId = session?.user.id ?? store.get(expiredUserIdAtom);
  await Promise.allSettled([...signOutCallbacks].map(async (callback) => callback()));

  setSession(null);
  if (session) {
    // Not awaited: the token is already gone from this device.
    api
      .POST("/auth/sign-out", { headers: { Authorization: `Bearer ${session.token}` } })
      .catch(() => {});
  }
  if (userId) await clearAccountData(userId);
}
