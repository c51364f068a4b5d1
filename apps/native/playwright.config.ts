import { defineConfig } from "@playwright/test";

import { APP_URL, E2E_PORT, findChromium, PHONE_OPTIONS } from "./e2e/support/environment";

export default defineConfig({
  testDir: "e2e",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: process.env.E2E_APP_URL ? 1 : 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    ...PHONE_OPTIONS,
    baseURL: APP_URL,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  // With E2E_APP_URL and E2E_API_URL, the tests run against a running `npm run dev`.
  webServer: process.env.E2E_APP_URL
    ? undefined
    : {
        command: `node ../../scripts/e2e-server.mjs ${E2E_PORT}`,
        url: `${APP_URL}/dev/outbox`,
        timeout: 300_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
      },
});
