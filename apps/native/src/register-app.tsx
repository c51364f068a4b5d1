import "@/global.css";
import "@/lib/i18n";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import type { ReactElement } from "react";

import { setApiUrl } from "@/lib/api/client";
import { startCrashReports } from "@/lib/crash-reports";
import { loadFonts } from "@/lib/fonts";
import { registerServiceWorker } from "@/lib/service-worker";
import { type Services, ServicesContext } from "@/lib/services";
import { preloadRoutes, routes } from "@/routes";

export function registerApp(services: Services): void {
  startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  // In the web popup that returns from Apple, this hands the URL to the window that opened it.
  maybeCompleteAuthSession();
  setApiUrl(services.apiUrl);
  void loadFonts();
  registerServiceWorker();
  preloadRoutes();
  registerRootComponent(function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
