export { reportError, startCrashReports } from "@/lib/crash-reports/sentry";
