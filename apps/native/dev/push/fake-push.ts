import { randomUUID } from "expo-crypto";

import { getApiUrl } from "@/lib/api/client";
import type { Push } from "@/lib/push/push";
import { setBadgeCount } from "@/lib/push/system-notifications";
import { getStorage } from "@/lib/storage";

import { pushDisplay } from "./push-display";
import type { RecordedMessage } from "./types";

const POLL_INTERVAL_MS = 1500;

const storage = getStorage("fake-push");
let pollTimer: ReturnType<typeof setInterval> | undefined;

async function showNewMessages(token: string): Promise<void> {
  const response = await fetch(`${getApiUrl()}/dev/push/devices/${token}/messages`);
  const { messages }: { messages: RecordedMessage[] } = await response.json();
  const isPermitted = (await pushDisplay.getPermission()) === "granted";

  for (const message of messages.reverse()) {
    if (storage.contains(message.id)) continue;
    storage.set(message.id, true);
    if (isPermitted) await pushDisplay.showMessage(message);
  }
}

/** Polls the dev server for the messages that its FakePush recorded for this device. */
export const fakePush: Push = {
  getPermission: pushDisplay.getPermission,
  requestPermission: pushDisplay.requestPermission,
  subscribeToTaps: pushDisplay.subscribeToTaps,
  setBadgeCount,
  register: async () => {
    const token = storage.getString("token") ?? `fake-${randomUUID()}`;
    storage.set("token", token);
    clearInterval(pollTimer);
    // A poll fails while offline, and the next one finds the same messages.
    pollTimer = setInterval(() => showNewMessages(token).catch(() => {}), POLL_INTERVAL_MS);
    return token;
  },
  unregister: async () => {
    clearInterval(pollTimer);
    storage.clearAll();
  },
};
