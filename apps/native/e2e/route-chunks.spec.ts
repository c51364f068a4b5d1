import { expect, test } from "./support/fixtures";

const IMPORT_CHUNK_PATTERN = /\/import-[0-9a-f]{32}\.js$/;

test.skip(
  Boolean(process.env.E2E_APP_URL),
  "Metro's development server names no chunk by its hash.",
);

test("a screen whose chunk fails to load opens after Retry", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, "/manifest.json");
  await page.route(IMPORT_CHUNK_PATTERN, (route) => route.abort());
  await page.goto(`/projects/${projectId}/import`);
  const retryButton = page.getByRole("button", { name: "Try again" });
  await expect(retryButton).toBeVisible();
  await page.unroute(IMPORT_CHUNK_PATTERN);

  await retryButton.click();

  await expect(page.getByRole("heading", { name: "Bring your list in" })).toBeVisible();
});

test("a screen opens offline without a service worker", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, "/manifest.json");
  const chunkRequest = page.waitForEvent("requestfinished", (request) =>
    IMPORT_CHUNK_PATTERN.test(request.url()),
  );
  await page.goto(`/projects/${projectId}/shot-list`);
  await expect(page.getByLabel("New shot")).toBeVisible();
  await chunkRequest;
  await page.context().setOffline(true);

  await page.getByRole("button", { name: "Project menu" }).click();
  await page.getByRole("menuitem", { name: /^Import/ }).click();

  await expect(page.getByText("Importing needs a connection.")).toBeVisible();
});
