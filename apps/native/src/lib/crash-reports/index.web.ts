// The SDK is about 300 kB gzipped, so it is a separate chunk that only a build with a DSN loads.
let sdk: Promise<typeof import("@/lib/crash-reports/sentry")> | undefined;

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  sdk = import("@/lib/crash-reports/sentry");
  void sdk.then((sentry) => sentry.startCrashReports(dsn));
}

export function reportError(error: unknown): void {
  void sdk?.then((sentry) => sentry.reportError(error));
}
