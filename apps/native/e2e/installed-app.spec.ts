import { appendFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import { createShots } from "./support/api";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test } from "./support/fixtures";

const INSTALLED_OPTIONS = { ...DESKTOP_OPTIONS, serviceWorkers: "allow" } as const;

test.skip(Boolean(process.env.E2E_APP_URL), "Metro's development server has no service worker.");

const waitForWorker = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

test("the browser finds a valid manifest", async ({ openDevice }) => {
  const page = await openDevice(null, "/", INSTALLED_OPTIONS);
  const session = await page.context().newCDPSession(page);

  const { errors, data } = await session.send("Page.getAppManifest");

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: "Takeboard", display: "standalone" });
});

test("the app starts offline on a screen it has not loaded before", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, [{ content: "Door opens" }]);
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`, INSTALLED_OPTIONS);
  await expect(page.getByText("Door opens")).toBeVisible();
  await waitForWorker(page);

  await page.context().setOffline(true);
  await page.goto(`/projects/${projectId}/board`);

  await expect(page.getByRole("button", { name: /^Shot 01, Door opens/ }).first()).toBeVisible();
  await expect(
    page.getByText("Offline – changes will sync").filter({ visible: true }),
  ).toBeVisible();
});

test("a new version downloads in the background and applies at the next load", async ({
  openDevice,
}) => {
  const page = await openDevice(null, "/", INSTALLED_OPTIONS);
  await waitForWorker(page);
  const workerPath = path.join(__dirname, "../dev/dist/service-worker.js");
  const getHasWaitingWorker = () =>
    page
      .evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null)
      .catch(() => true);
  await appendFile(workerPath, "\n// A newer version");

  await page.evaluate(() => window.dispatchEvent(new Event("focus")));
  await expect.poll(getHasWaitingWorker).toBe(true);
  await page.reload();

  await expect.poll(getHasWaitingWorker).toBe(false);
});
