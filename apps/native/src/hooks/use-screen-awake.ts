import { activateKeepAwakeAsync, useKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";
import { AppState } from "react-native";

/** Keeps the screen on while the caller is mounted. */
export function useScreenAwake(): void {
  const tag = useId();
  useKeepAwake(tag, { suppressDeactivateWarnings: true });

  // A browser releases the wake lock when its page is hidden, and may refuse a new one.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") activateKeepAwakeAsync(tag).catch(() => undefined);
    });
    return () => subscription.remove();
  }, [tag]);
}
