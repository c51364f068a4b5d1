import type { Page } from "@playwright/test";

import {
  addMember,
  callApi,
  createRow,
  createShots,
  getShots,
  SAMPLE_IMAGE_PATH,
  sendRequest,
  uploadImage,
} from "./support/api";
import { expect, test } from "./support/fixtures";
import { getContents, toShots } from "./support/shots";

/** Drags one finger from the center of the row that shows `content`. */
async function dragRow(page: Page, content: string, { x = 0, y = 0, isLongPress = false }) {
  const row = page.getByTestId("shot-row").filter({ hasText: content });
  const box = await row.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const waitForFrame = () => page.evaluate(() => new Promise(requestAnimationFrame));

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  if (isLongPress) await expect(page.getByTestId("dragged-row")).toBeVisible();
  // The first move is long enough to cancel a pending long press, however slow the frames are.
  for (let step = 3; step <= 20; step += 1) {
    const point = { x: start.x + (x * step) / 20, y: start.y + (y * step) / 20 };
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
    await waitForFrame();
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("acceptance 1: Enter saves a shot and starts the next with the same size", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);

  await page.getByLabel("New shot").tap();
  await page.keyboard.type("Door opens");
  await page.getByRole("radio", { name: "Medium shot" }).tap();
  await page.keyboard.press("Enter");
  await page.keyboard.type("She steps in");
  await page.keyboard.press("Enter");

  await expect(page.getByTestId("shot-row")).toHaveText([/01Door opensMS/, /02She steps inMS/]);
  await expect
    .poll(() => getShots(owner, projectId))
    .toMatchObject([
      { content: "Door opens", shotSize: "MS", status: "ready" },
      { content: "She steps in", shotSize: "MS", status: "ready" },
    ]);
});

test("acceptance 5: a status updater cannot edit a shot's content", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, toShots("Door opens"));
  const statusUpdater = await addMember(owner, projectId, "status");
  const page = await openDevice(statusUpdater, `/projects/${projectId}/shots/${shotId}`);

  const content = page.getByRole("textbox", { name: "Frame content" });
  await expect(content).toHaveValue("Door opens");
  await expect(content).not.toBeEditable();

  const response = await sendRequest(
    statusUpdater,
    "PATCH",
    `/projects/${projectId}/shots/${shotId}`,
    { content: "Changed" },
  );
  expect(response.status).toBe(403);
  expect(await getContents(owner, projectId)).toEqual(["Door opens"]);
});

test("typing 20 shots without a pause loses no key and follows the last row", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const contents = Array.from({ length: 20 }, (_, index) => `Frame ${index + 1}`);
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);

  await page.getByLabel("New shot").tap();
  await page.keyboard.type(`${contents.join("\n")}\n`);

  await expect(page.getByLabel("New shot")).toBeFocused();
  await expect(page.getByText("Frame 20")).toBeInViewport({ ratio: 1 });
  await expect.poll(() => getContents(owner, projectId)).toEqual(contents);
});

test("Enter during an input method's composition saves nothing", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);
  const session = await page.context().newCDPSession(page);
  await page.getByLabel("New shot").tap();

  await session.send("Input.imeSetComposition", {
    text: "men",
    selectionStart: 3,
    selectionEnd: 3,
  });
  await session.send("Input.dispatchKeyEvent", {
    type: "rawKeyDown",
    key: "Enter",
    windowsVirtualKeyCode: 229,
  });
  await session.send("Input.insertText", { text: "门开了" });
  await page.keyboard.press("Enter");

  await expect.poll(() => getContents(owner, projectId)).toEqual(["门开了"]);
});

test("the entry toolbar sets every field, a new scene and an image", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);
  await page.getByLabel("New shot").fill("Door opens");

  await page.getByRole("radio", { name: "Close-up", exact: true }).tap();
  await page.getByRole("button", { name: "Scene", exact: true }).tap();
  await page.getByRole("button", { name: "New scene" }).tap();
  await page.keyboard.type("Hallway\n");
  await page.getByRole("button", { name: "Movement" }).tap();
  await page.getByRole("radio", { name: "Dolly" }).tap();
  await page.getByRole("button", { name: "Focal" }).tap();
  await page.getByRole("radio", { name: "50mm" }).tap();
  await page.getByRole("button", { name: "Duration" }).tap();
  await page.getByRole("textbox", { name: "Duration" }).fill("４,５s");
  await page.getByRole("button", { name: "Add image" }).tap();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose photos" }).tap();
  await (await fileChooser).setFiles(SAMPLE_IMAGE_PATH);
  await expect(page.getByRole("button", { name: "Add image" })).toHaveText("1");
  await page.getByRole("button", { name: "Dialogue" }).tap();
  await page.keyboard.type("Hello?\n");

  await expect(page.getByLabel("New shot")).toBeFocused();
  await expect
    .poll(() => callApi(owner, "GET", `/projects/${projectId}/changes`))
    .toMatchObject({
      scenes: [{ number: "1", name: "Hallway" }],
      images: [{}],
      shots: [
        {
          content: "Door opens",
          sceneId: expect.any(String),
          shotSize: "CU",
          movement: "dolly",
          focalLengthMm: 50,
          durationSec: 4.5,
          dialogue: "Hello?",
        },
      ],
    });
});

test("swiping a row deletes it", async ({ owner, projectId, openDevice }) => {
  await createShots(owner, projectId, toShots("Harbour", "Pier", "Ticket"));
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);

  await dragRow(page, "Pier", { x: -150 });

  await expect(page.getByTestId("shot-row")).toHaveText([/Harbour/, /Ticket/]);
  await expect.poll(() => getContents(owner, projectId)).toEqual(["Harbour", "Ticket"]);
});

test("a row dragged under another scene's header takes that scene", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const pierId = await createRow(owner, projectId, "scenes", { number: "1", name: "Pier" });
  const deckId = await createRow(owner, projectId, "scenes", { number: "2", name: "Deck" });
  await createShots(owner, projectId, [
    { content: "Harbour", sceneId: pierId },
    { content: "Ticket", sceneId: pierId },
    { content: "Rail", sceneId: deckId },
  ]);
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);

  await dragRow(page, "Harbour", { y: 220, isLongPress: true });

  await expect
    .poll(() => getShots(owner, projectId))
    .toMatchObject([
      { content: "Ticket" },
      { content: "Rail" },
      { content: "Harbour", sceneId: deckId },
    ]);
});

test("a row released where it was lifted is selected, and does not open", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, toShots("Harbour", "Pier"));
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);

  await dragRow(page, "Pier", { isLongPress: true });

  await expect(page.getByRole("toolbar", { name: "Actions for shot 02" })).toBeVisible();
  await expect(page).toHaveURL(/shot-list$/);
});

test("a vertical swipe scrolls the list and changes no shot", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const contents = Array.from({ length: 20 }, (_, index) => `Frame ${index + 1}.`);
  await createShots(owner, projectId, toShots(...contents));
  const page = await openDevice(owner, `/projects/${projectId}/shot-list`);

  await dragRow(page, "Frame 8.", { y: -300 });

  await expect(page.getByText("Frame 1.")).not.toBeInViewport();
  expect(await getContents(owner, projectId)).toEqual(contents);
});

test("a shot inserted after the numbers are locked takes a letter", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, toShots("Harbour", "Pier"));
  const page = await openDevice(owner, `/projects/${projectId}/shot-numbers`);
  await page.getByRole("button", { name: "Lock numbers" }).tap();
  await expect(page.getByText("Numbers are locked")).toBeVisible();
  await page.goto(`/projects/${projectId}/shot-list`);

  await page.getByRole("button", { name: "Actions for shot 01" }).tap();
  await page.getByRole("button", { name: "Insert" }).tap();
  await expect(page.getByLabel("New shot")).toBeFocused();
  await page.keyboard.type("Gulls\nRope\n");

  await expect(page.getByTestId("shot-row")).toHaveText([
    /^01Harbour/,
    /^01AGulls/,
    /^01BRope/,
    /^02Pier/,
  ]);
  await expect
    .poll(async () => (await getShots(owner, projectId)).map(({ number }) => number))
    .toEqual(["01", "01A", "01B", "02"]);
});

test("the gallery makes another image the cover and shows it full screen", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, toShots("Harbour"));
  await uploadImage(owner, projectId, shotId);
  const secondImageId = await uploadImage(owner, projectId, shotId);
  const page = await openDevice(owner, `/projects/${projectId}/shots/${shotId}`);

  await page.getByRole("radio", { name: "Image 2 of 2" }).tap();
  await page.getByRole("button", { name: "Image options" }).tap();
  await page.getByRole("menuitem", { name: "Use as cover" }).tap();
  await page.getByRole("button", { name: "View full screen" }).tap();
  await page.getByRole("button", { name: "Next image" }).tap();

  await expect(page.getByText("Image 2 of 2")).toBeVisible();
  await expect
    .poll(async () => (await callApi(owner, "GET", "/projects"))[0].coverImageIds[0])
    .toBe(secondImageId);
});
