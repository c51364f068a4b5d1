import { SAMPLE_IMAGE_PATH, signIn } from "./support/api";
import { expect, test } from "./support/fixtures";

test("a first project goes from 20 typed shots to takes that a second device follows", async ({
  owner,
  openDevice,
}) => {
  const page = await openDevice(owner, "/");
  await page.getByRole("button", { name: "New project" }).tap();
  await page.getByRole("textbox", { name: "Title" }).fill("First Pour");
  await page.getByRole("button", { name: "Create project" }).tap();
  await page.getByLabel("New shot").tap();
  await page.getByRole("button", { name: "Add image" }).tap();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose photos" }).tap();
  await (await fileChooser).setFiles(SAMPLE_IMAGE_PATH);
  await expect(page.getByRole("button", { name: "Add image" })).toHaveText("1");
  await page.getByLabel("New shot").tap();

  for (let number = 1; number <= 20; number++) await page.keyboard.type(`Frame ${number}\n`);
  await page.getByRole("button", { name: "Done" }).tap();
  await page.getByRole("tab", { name: "Board" }).tap();
  const secondPage = await openDevice(await signIn(owner.user.email), page.url());
  const firstCard = secondPage.getByRole("button", { name: /^Shot 01, Frame 1, .*3\.0s/ }).last();
  await expect(firstCard.locator("img")).toBeVisible();
  await secondPage.getByRole("button", { name: "On set" }).tap();
  await page.getByRole("button", { name: "On set" }).tap();
  await page.getByRole("button", { name: "+ take" }).tap();
  await page.getByRole("button", { name: "Mark shot" }).tap();

  await expect(secondPage.getByRole("status", { name: "Takes: 1" })).toBeVisible();
  await expect(secondPage.getByRole("status", { name: "19 remaining" })).toBeVisible();
});
