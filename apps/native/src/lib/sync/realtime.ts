import { getDefaultStore } from "jotai";
import { io } from "socket.io-client";

import { getApiUrl } from "@/lib/api/client";
import { getIsOnline, isOnlineAtom, setIsOnline } from "@/lib/connection-state";
import { invalidatePersistedQueries, queryClient } from "@/lib/query-client";
import type { AccountData } from "@/lib/sync/account-data";
import { probeServer } from "@/lib/sync/connection-monitor";
import type { ProjectEvent } from "@/lib/sync/dependencies";
import { projectEventSchema } from "@/lib/sync/http-transport";
import { invalidateProjects, projectsQueryOptions } from "@/lib/sync/projects-query";
import {
  dispatchServerEvent,
  SERVER_EVENT_NAMES,
  type ServerEventName,
} from "@/lib/sync/server-events";

// Every take changes a project's summary, so refetches of the project list are coalesced.
const PROJECT_LIST_DELAY_MS = 1500;
const RECONNECT_DELAY_MS = 5000;

/** Connects the account's socket. Returns a function that disconnects it. */
export function connectRealtime(account: AccountData, token: string): () => void {
  const socket = io(getApiUrl(), { transports: ["websocket"], auth: { token }, forceNew: true });
  let isSocketStale = false;
  let projectListTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchProjectList(): void {
    clearTimeout(projectListTimer);
    projectListTimer = undefined;
    void invalidateProjects();
  }

  function handleEvent(name: ServerEventName, payload: unknown): void {
    const isProjectEvent = projectEventSchema.safeParse(payload).success;
    if (isProjectEvent) account.engine.receiveEvent(payload as ProjectEvent);
    if (name === "member:change") {
      refetchProjectList();
      // Also while the list is hidden, because its response clears a removed project from the device.
      void queryClient.prefetchQuery(projectsQueryOptions);
    } else if (isProjectEvent) {
      projectListTimer ??= setTimeout(refetchProjectList, PROJECT_LIST_DELAY_MS);
    }
    dispatchServerEvent(name, payload);
  }

  function handleConnectionLoss(): void {
    // An HTTP request tells a lost network and a revoked token from a dropped socket.
    void probeServer();
    // Socket.IO does not reconnect by itself after the server has closed or refused the connection.
    clearTimeout(reconnectTimer);
    if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  for (const name of SERVER_EVENT_NAMES)
    socket.on(name, (payload: unknown) => handleEvent(name, payload));
  socket.on("disconnect", handleConnectionLoss);
  socket.on("connect_error", handleConnectionLoss);
  socket.on("connect", () => {
    isSocketStale = false;
    setIsOnline(true);
    void account.refresh();
    invalidatePersistedQueries();
  });

  // After an outage, a new connection skips both the socket's backoff and its ping timeout.
  const unsubscribe = getDefaultStore().sub(isOnlineAtom, () => {
    if (!getIsOnline()) isSocketStale = true;
    else if (isSocketStale || !socket.connected) socket.disconnect().connect();
  });

  return () => {
    unsubscribe();
    socket.removeAllListeners();
    socket.disconnect();
    clearTimeout(projectListTimer);
    clearTimeout(reconnectTimer);
  };
}
