import { appendFile } from "node:fs/promises";
import path from "node:path";

import type { BrowserContext, Page } from "@playwright/test";

import { createShots } from "./support/api";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getContents } from "./support/shots";

const INSTALLED_OPTIONS = { ...DESKTOP_OPTIONS, serviceWorkers: "allow" } as const;

test.skip(Boolean(process.env.E2E_APP_URL), "Metro's development server has no service worker.");

const waitForWorker = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

const hasWaitingWorker = (page: Page) =>
  page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

async function hasWaitingWorkerAtStart(context: BrowserContext) {
  const page = await context.newPage();
  await page.goto("/");
  const isWaiting = await hasWaitingWorker(page);
  await page.close();
  return isWaiting;
}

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

test("edits made offline survive a full offline restart", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`, INSTALLED_OPTIONS);
  await expect(page.getByLabel("New shot")).toBeVisible();
  await waitForWorker(page);
  await page.context().setOffline(true);
  await page.getByLabel("New shot").pressSequentially("Door opens\n");

  await page.reload();
  await expect(page.getByTestId("cell-content")).toHaveText("Door opens");
  await page.context().setOffline(false);

  await expect
    .poll(() => getContents(owner, projectId), { timeout: 45_000 })
    .toEqual(["Door opens"]);
});

test("a new version downloads in the background and applies at the next start", async ({
  openDevice,
}) => {
  const page = await openDevice(null, "/", INSTALLED_OPTIONS);
  await waitForWorker(page);
  await appendFile(path.join(__dirname, "../dev/dist/service-worker.js"), "\n// A newer version");
  await expect
    .poll(async () => {
      await page.evaluate(() => window.dispatchEvent(new Event("focus")));
      return hasWaitingWorker(page);
    })
    .toBe(true);

  await page.close();

  await expect
    .poll(() => hasWaitingWorkerAtStart(page.context()), { intervals: [2000], timeout: 60_000 })
    .toBe(false);
});
