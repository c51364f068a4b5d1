import { callApi, createRow } from "./support/api";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test } from "./support/fixtures";

test("a new scene is assigned to a new day and appears on its call sheet", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/plan`);

  await page.getByRole("button", { name: "Add scene" }).tap();
  await page.getByLabel("Name", { exact: true }).fill("The Pier");
  await page.getByRole("dialog").getByRole("button", { name: "Add scene" }).tap();
  await page.getByRole("button", { name: "Assign The Pier to a day" }).tap();
  await page.getByRole("menuitem", { name: "New day" }).tap();
  await page.getByRole("button", { name: "Create call sheet for Day 1" }).tap();

  await expect(page.getByTestId("call-sheet").getByText("The Pier")).toBeVisible();
});

test("dragging a scene under another day schedules it there", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const firstDayId = await createRow(owner, projectId, "shoot-days", {});
  const secondDayId = await createRow(owner, projectId, "shoot-days", {});
  const sceneId = await createRow(owner, projectId, "scenes", {
    number: "1",
    shootDayId: firstDayId,
  });
  await createRow(owner, projectId, "scenes", { number: "2", shootDayId: secondDayId });
  const page = await openDevice(owner, `/projects/${projectId}/plan`, DESKTOP_OPTIONS);
  const target = await page.getByTestId("scene-2").boundingBox();

  await page.getByTestId("scene-1").hover();
  await page.mouse.down();
  await expect(page.getByTestId("dragged-scene")).toBeVisible();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(async () => (await callApi(owner, "GET", `/projects/${projectId}/changes`)).scenes)
    .toContainEqual(expect.objectContaining({ id: sceneId, shootDayId: secondDayId }));
});
