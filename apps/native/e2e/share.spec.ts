import { callApi, createShots, uploadImage } from "./support/api";
import { expect, test } from "./support/fixtures";

test("acceptance 8: a client link opens signed out until it is revoked", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, [{ content: "Door opens" }]);
  await uploadImage(owner, projectId, shotId);
  const ownerPage = await openDevice(owner, `/projects/${projectId}/share-link`);
  await ownerPage.getByRole("button", { name: "Create link" }).tap();
  const url = await ownerPage.getByTestId("share-link-url").innerText();

  const clientPage = await openDevice(null, new URL(url).pathname);

  await expect(clientPage.getByRole("heading", { name: "Night Ferry" })).toBeVisible();
  await expect(clientPage.getByText("Door opens")).toBeVisible();
  await expect(clientPage.getByRole("button")).toHaveAccessibleName("Play storyboard");
  await expect(clientPage.locator("meta[name=robots]")).toHaveAttribute("content", "noindex");
  const image = clientPage.locator("img[src$='/full']");
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
  const imageUrl = (await image.getAttribute("src"))!;

  await ownerPage.getByRole("button", { name: "Revoke link" }).tap();
  await ownerPage.getByRole("alertdialog").getByRole("button", { name: "Revoke link" }).tap();
  await expect(ownerPage.getByRole("button", { name: "Create link" })).toBeVisible();
  await clientPage.reload();

  await expect(clientPage.getByText("This link is no longer available")).toBeVisible();
  expect(await clientPage.evaluate(async (src) => (await fetch(src)).status, imageUrl)).toBe(404);
});

test("a client plays the storyboard in their language, and Back returns to it", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, [{ content: "Door opens", dialogue: "Come in." }]);
  const { url } = await callApi(owner, "POST", `/projects/${projectId}/share-link`);
  const page = await openDevice(null, new URL(url).pathname, { locale: "zh-TW" });

  await page.getByRole("button", { name: "播放分鏡圖" }).tap();
  await expect(page.getByTestId("caption")).toHaveText("Come in.");

  await page.goBack();
  await expect(page.getByRole("heading", { name: "Night Ferry" })).toBeVisible();
});
