import { useAtomValue } from "jotai";

import { type Session, sessionAtom } from "@/lib/session-state";

/** Returns null when signed out. The stored session is read synchronously, so there is no loading state. */
export function useSession(): Session | null {
  return useAtomValue(sessionAtom);
}
