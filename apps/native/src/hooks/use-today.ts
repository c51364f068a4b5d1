import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { toWallClockDate } from "@/lib/format/date";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Returns the device's date as "YYYY-MM-DD", read on each render and on return to the app. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, () => toWallClockDate(new Date()));
}
