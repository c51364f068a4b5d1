import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { getDefaultStore } from "jotai";
import { AppState } from "react-native";

import { api } from "@/lib/api/client";
import { getIsOnline, isOnlineAtom, setIsOnline } from "@/lib/connection-state";
import { getAccountData } from "@/lib/sync/account-data";

const PROBE_INTERVAL_MS = 5000;

/** The API client sets the connection state from the outcome, so the result itself is unused. */
export async function probeServer(): Promise<void> {
  await api.GET("/me").catch(() => {});
}

/** Tracks the connection, and refetches on a reconnect or a return to the foreground. Returns a function that stops. */
export function monitorConnection(): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;

  function handleConnectionChange(): void {
    clearInterval(probeTimer);
    onlineManager.setOnline(getIsOnline());
    if (getIsOnline()) void getAccountData()?.refresh();
    else probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  }

  const unsubscribe = getDefaultStore().sub(isOnlineAtom, handleConnectionChange);
  handleConnectionChange();

  const networkSubscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) void probeServer();
    else setIsOnline(false);
  });

  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") void getAccountData()?.refresh();
  });

  return () => {
    unsubscribe();
    clearInterval(probeTimer);
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
