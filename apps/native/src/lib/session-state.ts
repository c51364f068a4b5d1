import { atom, getDefaultStore } from "jotai";
import { z } from "zod";

import type { User } from "@/lib/api/types";
import { readStoredSession, writeStoredSession } from "@/lib/session-storage";
import { isDeepEqual } from "@/utils/is-equal";
import { parseJson } from "@/utils/parse-json";

export type Session = { token: string; user: User };

const sessionSchema = z.object({
  token: z.string(),
  user: z.custom<User>((user) => z.object({ id: z.string() }).safeParse(user).success),
});

function loadSession(): Session | null {
  return parseJson(readStoredSession(), sessionSchema) ?? null;
}

const store = getDefaultStore();

export const sessionAtom = atom(loadSession());

export function getSession(): Session | null {
  return store.get(sessionAtom);
}

export function setSession(session: Session | null): void {
  writeStoredSession(JSON.stringify(session));
  store.set(sessionAtom, session);
}

/** Adopts the stored session after another browser tab has changed it. */
export function reloadSession(): void {
  const session = loadSession();
  if (!isDeepEqual(session, getSession())) store.set(sessionAtom, session);
}

/** The account whose token the server last refused. Its queue waits on this device for its next sign-in. */
export const expiredUserIdAtom = atom<string | null>(null);

export function expireSession(token: string): void {
  const session = getSession();
  if (session?.token !== token) return;
  store.set(expiredUserIdAtom, session.user.id);
  setSession(null);
}
