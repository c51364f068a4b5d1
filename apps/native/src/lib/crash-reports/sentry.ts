import * as Sentry from "@sentry/react-native";
import { getDefaultStore } from "jotai";

import { scrubEvent } from "@/lib/crash-reports/scrub-event";
import { getSession, sessionAtom } from "@/lib/session-state";

function identifyUser(): void {
  const userId = getSession()?.user.id;
  Sentry.setUser(userId ? { id: userId } : null);
}

/** Starts Sentry. Without `dsn` nothing is collected or sent. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crashes bypass beforeSend, so their breadcrumbs and failed requests are turned off.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });
  identifyUser();
  getDefaultStore().sub(sessionAtom, identifyUser);
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
