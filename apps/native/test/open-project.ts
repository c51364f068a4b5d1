import { setIsOnline } from "@/lib/connection-state";
import { startSession } from "@/lib/session";
import { setSession } from "@/lib/session-state";
import { type AccountData, getAccountData } from "@/lib/sync/account-data";
import { markProjectStored } from "@/lib/sync/local-data";
import { createProjectData, type ProjectData } from "@/lib/sync/project-context";

import { connectNetwork } from "./mocks/network";
import type { TestServer } from "./server/test-server";

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

/** Runs the pending requests, without reaching a retry. */
export async function flushRequests(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1);
}

/** Starts the data layer as `server.user`, without screens or a socket. A second call is a restart. */
export async function openProject(server: TestServer, projectId: string): Promise<ProjectData> {
  setSession(null);
  setIsOnline(true);
  connectNetwork(server);
  startSession({ token: server.user.id, user: server.user });

  const account = getAccountData() as AccountData;
  const data = createProjectData(account, projectId);
  markProjectStored(account.userId, projectId);
  await account.refresh();
  await flushRequests();
  return data;
}
