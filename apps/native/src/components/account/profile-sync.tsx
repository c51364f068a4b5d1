import { useQuery } from "@tanstack/react-query";

import { PROFILE_QUERY_KEY, syncProfile } from "@/lib/account/profile";

/** Syncs the name and language on start, on reconnect and on a return to the foreground. */
export function ProfileSync(): null {
  useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: syncProfile, meta: { persist: true } });
  return null;
}
