import type { Page } from "@playwright/test";

import { addMember, callApi, createShots, getShots, uploadImage } from "./support/api";
import { expect, test } from "./support/fixtures";
import { interceptServerConnection } from "./support/server-connection";
import { getContents, toShots } from "./support/shots";
import { countStoredEntries } from "./support/stored-entries";

function getBanner(page: Page) {
  return page.getByRole("button", { name: "Offline – changes will sync" });
}

function getContentField(page: Page) {
  return page.getByRole("textbox", { name: "Frame content" });
}

async function editContent(page: Page, content: string, nextContent: string) {
  await page.getByTestId("shot-row").getByText(content).tap();
  await getContentField(page).fill(nextContent);
  await page.getByRole("button", { name: "Back" }).tap();
}

async function countStoredRecords(page: Page, databaseName: string): Promise<number> {
  return (await countStoredEntries(page))[databaseName] ?? 0;
}

test("acceptance 10: offline edits reach the other device after reconnecting", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, toShots("Harbour", "Pier"));
  const route = `/projects/${projectId}/shot-list`;
  const otherPage = await openDevice(await addMember(owner, projectId, "editor"), route);
  const page = await openDevice(owner, route);
  await expect(page.getByTestId("shot-row")).toHaveCount(2);

  await page.context().setOffline(true);
  await editContent(page, "Harbour", "Harbour at dusk");
  await editContent(page, "Pier", "Pier in the rain");
  await expect(getBanner(page)).toHaveAccessibleName("Offline – changes will sync, 2 changes");
  expect(await getContents(owner, projectId)).toEqual(["Harbour", "Pier"]);
  await page.context().setOffline(false);

  await expect(otherPage.getByTestId("shot-row")).toHaveText([
    /Harbour at dusk/,
    /Pier in the rain/,
  ]);
  await expect(getBanner(page)).toBeHidden();
});

test("acceptance 10: pending edits survive a reload while the server is unreachable", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, toShots("Harbour", "Pier"));
  const route = `/projects/${projectId}/shot-list`;
  const otherPage = await openDevice(await addMember(owner, projectId, "editor"), route);
  const page = await openDevice(owner, route);
  const connection = await interceptServerConnection(page);
  await expect(page.getByTestId("shot-row")).toHaveCount(2);
  await connection.disconnect();
  await editContent(page, "Harbour", "Harbour at dusk");
  await editContent(page, "Pier", "Pier in the rain");
  await expect(getBanner(page)).toHaveAccessibleName(/2 changes/);

  await page.reload();
  await expect(page.getByTestId("shot-row")).toHaveText([/Harbour at dusk/, /Pier in the rain/]);
  await expect(getBanner(page)).toHaveAccessibleName(/2 changes/);
  connection.reconnect();

  await expect(otherPage.getByTestId("shot-row")).toHaveText([
    /Harbour at dusk/,
    /Pier in the rain/,
  ]);
});

test("takes from two offline tabs count once each", async ({ owner, projectId, openDevice }) => {
  await createShots(owner, projectId, toShots("Harbour"));
  const firstTab = await openDevice(owner, `/projects/${projectId}/shot-list`);
  await callApi(owner, "POST", `/projects/${projectId}/shot-numbers`, { action: "lock" });
  const connection = await interceptServerConnection(firstTab);
  const tabs = [firstTab, await firstTab.context().newPage()];
  for (const tab of tabs) {
    await tab.goto(`/projects/${projectId}/on-set`);
    await expect(tab.getByLabel("Takes: 0")).toBeVisible();
  }
  await connection.disconnect();

  for (const tab of [...tabs, ...tabs]) await tab.getByRole("button", { name: "+ take" }).tap();
  for (const tab of tabs) await expect(tab.getByLabel("Takes: 4")).toBeVisible();
  connection.reconnect();

  for (const tab of tabs) await expect(getBanner(tab)).toBeHidden();
  await expect.poll(() => getShots(owner, projectId)).toMatchObject([{ takes: 4 }]);
  for (const tab of tabs) await expect(tab.getByLabel("Takes: 4")).toBeVisible();
});

test("an image added offline survives a reload and uploads at 1600 px or less", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);
  const connection = await interceptServerConnection(page);
  await page.getByLabel("New shot").fill("Door opens");
  await connection.disconnect();
  await page.getByRole("button", { name: "Add image" }).tap();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose photos" }).tap();
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement("canvas"), { width: 2400, height: 3200 }).toDataURL(),
  );
  await (
    await fileChooser
  ).setFiles({
    name: "photo.png",
    mimeType: "image/png",
    buffer: Buffer.from(dataUrl.split(",")[1], "base64"),
  });
  await expect(page.getByRole("button", { name: "Add image" })).toHaveText("1");
  await page.getByLabel("New shot").press("Enter");
  await expect(getBanner(page)).toHaveAccessibleName(/2 changes/);

  await page.reload();
  await expect(page.getByTestId("shot-row").locator("img")).toBeVisible();
  connection.reconnect();

  await expect
    .poll(() => callApi(owner, "GET", `/projects/${projectId}/changes`))
    .toMatchObject({ images: [{ width: 1200, height: 1600 }] });
});

test("another member's image is prefetched for offline use", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, toShots("Harbour"));
  await uploadImage(owner, projectId, shotId);
  const page = await openDevice(
    await addMember(owner, projectId, "viewer"),
    `/projects/${projectId}/members`,
  );
  const connection = await interceptServerConnection(page);
  await expect(page.getByRole("heading", { name: "Members" }).first()).toBeVisible();
  await expect.poll(() => countStoredRecords(page, "takeboard-images")).toBe(2);
  await connection.disconnect();

  await page.goto(`/projects/${projectId}/board`);

  await expect(page.locator("img[src^='blob:']").last()).toBeVisible();
});

test("an edit that is no longer permitted is rolled back and keeps its text", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, toShots("Harbour"));
  const editor = await addMember(owner, projectId, "editor");
  const page = await openDevice(editor, `/projects/${projectId}/shot-list`);
  await expect(page.getByTestId("shot-row")).toHaveCount(1);
  await page.context().setOffline(true);
  await editContent(page, "Harbour", "Rain on the pier");
  await callApi(owner, "POST", `/projects/${projectId}/invites`, {
    email: editor.user.email,
    role: "viewer",
  });

  await page.context().setOffline(false);

  await expect(page.getByTestId("shot-row")).toHaveText([/Harbour/]);
  await page.getByRole("button", { name: "Some changes didn’t sync" }).tap();
  await expect(page.getByText("Rain on the pier")).toBeVisible();
  await expect(page.getByText("This change is not permitted.").first()).toBeVisible();
});

test("an incoming change does not overwrite the field being typed in", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, toShots("Harbour"));
  const page = await openDevice(owner, `/projects/${projectId}/shots/${shotId}`);
  await getContentField(page).fill("Typed here");

  await callApi(owner, "PATCH", `/projects/${projectId}/shots/${shotId}`, {
    content: "Incoming",
    dialogue: "Wait!",
  });

  await expect(page.getByRole("textbox", { name: "Dialogue" })).toHaveValue("Wait!");
  await expect(getContentField(page)).toHaveValue("Typed here");
});

test("deleting a project clears its rows and images from a member's device", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, toShots("Harbour"));
  await uploadImage(owner, projectId, shotId);
  const page = await openDevice(
    await addMember(owner, projectId, "viewer"),
    `/projects/${projectId}/shot-list`,
  );
  await expect(page.getByTestId("shot-row").locator("img")).toBeVisible();
  await expect.poll(() => countStoredRecords(page, "takeboard-images")).toBe(2);

  await callApi(owner, "DELETE", `/projects/${projectId}`);

  await expect(page.getByText("Project unavailable")).toBeVisible();
  await expect.poll(() => countStoredRecords(page, "takeboard-rows")).toBe(0);
  await expect.poll(() => countStoredRecords(page, "takeboard-images")).toBe(0);
});
