import { callApi, createShots, uploadImage } from "./support/api";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test } from "./support/fixtures";

const READY_COLOR = "rgb(108, 184, 255)";

test("acceptance 3: a card shows the thumbnail, status color and duration", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, [
    { content: "Door opens", durationSec: 4.5 },
    { content: "She turns", durationSec: 2 },
  ]);
  await uploadImage(owner, projectId, shotId);

  const page = await openDevice(owner, `/projects/${projectId}/board`);

  const card = page.getByTestId("board-grid").getByRole("button", { name: "Shot 01, Door opens" });
  await expect(card).toContainText("4.5s");
  await expect(card.getByTestId("status-bar")).toHaveCSS("background-color", READY_COLOR);
  await expect
    .poll(() => card.locator("img").evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  await expect(page.getByTestId("board-runtime")).toHaveText("0:06.5");
});

test("a hidden Board shows another device's edit when it is opened again", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, [{ content: "Door opens" }]);
  const page = await openDevice(owner, `/projects/${projectId}/board`);
  await expect(page.getByTestId("board-grid")).toContainText("Door opens");
  await page.getByRole("tab", { name: "Shot List" }).tap();
  await callApi(owner, "PATCH", `/projects/${projectId}/shots/${shotId}`, { content: "She turns" });
  await expect(page.getByTestId("shot-row")).toContainText("She turns");

  await page.getByRole("tab", { name: "Board" }).tap();

  await expect(page.getByTestId("board-grid")).toContainText("She turns");
});

test("a covered Board mounts no further cards and keeps its scroll position", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const shotCount = 60;
  await createShots(owner, projectId, Array(shotCount).fill({ content: "Door opens" }));
  const page = await openDevice(owner, `/projects/${projectId}/board`);
  await page.getByTestId("board-grid").getByRole("button", { name: "Shot 01," }).hover();
  await page.mouse.wheel(0, 1500);
  const card = page.getByTestId("board-grid").getByRole("button", { name: "Shot 22," });
  await expect(card).toBeInViewport();

  await page.getByRole("button", { name: "On set" }).tap();
  await page.getByRole("button", { name: "+ take" }).tap();
  await expect(page.getByRole("status", { name: "Takes: 1" })).toBeVisible();

  expect(await page.getByTestId("status-bar").count()).toBeLessThan(shotCount);
  await page.getByRole("button", { name: "Close on-set mode" }).tap();
  await expect(card).toBeInViewport();
});

test("playback seeks by the timeline and by the arrow keys", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, [
    { content: "Door opens", durationSec: 300 },
    { content: "She turns", durationSec: 300, dialogue: "Not this time." },
  ]);
  const page = await openDevice(owner, `/projects/${projectId}/board`, DESKTOP_OPTIONS);
  await page.getByRole("button", { name: "Play storyboard" }).click();
  await page.getByRole("button", { name: "Pause" }).click();

  const timeline = page.getByRole("slider", { name: "Timeline" });
  const bounds = (await timeline.boundingBox())!;
  await timeline.click({ position: { x: bounds.width * 0.75, y: bounds.height / 2 } });
  await expect(page.getByTestId("caption")).toHaveText("Not this time.");

  await page.keyboard.press("ArrowLeft");
  await expect(page.getByTestId("player-header")).toContainText("Door opens");
  await expect(page.getByTestId("playback-position")).toHaveText("0:00.0");
});
