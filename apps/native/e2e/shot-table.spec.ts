import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import { addMember, callApi, createShots, getShots, SAMPLE_IMAGE_PATH } from "./support/api";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test as baseTest } from "./support/fixtures";
import { getContents, toShots } from "./support/shots";

const test = baseTest.extend<{ table: Page }>({
  table: async ({ owner, projectId, openDevice }, provide) => {
    await createShots(owner, projectId, toShots("Harbour", "Pier", "Ticket"));
    await provide(await openDevice(owner, `/projects/${projectId}/shot-list`, DESKTOP_OPTIONS));
  },
});

async function pressKeys(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Dispatches a drop or paste event that carries the sample image. */
async function transferImage(target: Locator, eventType: "drop" | "paste") {
  const bytes = [...(await readFile(SAMPLE_IMAGE_PATH))];
  await target.evaluate(
    (element, [type, fileBytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(fileBytes)], "frame.jpg", { type: "image/jpeg" }));
      const options = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      element.dispatchEvent(
        type === "drop" ? new DragEvent(type, options) : new ClipboardEvent(type, options),
      );
    },
    [eventType, bytes] as const,
  );
}

test("ten cells edited with the keyboard alone reach a phone", async ({
  table,
  owner,
  projectId,
  openDevice,
}) => {
  const phone = await openDevice(owner, `/projects/${projectId}/shot-list`);
  await table.getByLabel("New shot").focus();

  await pressKeys(table, "ArrowUp", "ArrowUp", "ArrowUp");
  for (const text of ["Harbour at dusk", "CU", "Crane", "85", "Wait!", "4.5"]) {
    await table.keyboard.type(text);
    await pressKeys(table, "Tab");
  }
  await table.keyboard.type("Shot");
  await pressKeys(table, "ArrowDown", "ArrowLeft");
  await table.keyboard.type("6\n7\n");
  await pressKeys(table, ...Array(5).fill("Shift+Tab"), "Enter");
  await table.keyboard.type(" in hand\n");

  await expect(phone.getByTestId("shot-row")).toHaveText([
    "01Harbour at duskCUCrane85mm4.5s“Wait!”",
    "02PierMSStatic6.0s",
    "03Ticket in handMSStatic7.0s",
  ]);
  await expect(phone.getByTestId("shot-list").getByText("1/3 shot")).toBeVisible();
});

test("the entry row takes every field by Tab and saves on Enter", async ({
  table,
  owner,
  projectId,
}) => {
  await table.getByLabel("New shot").focus();

  for (const text of ["Horn", "ECU", "Zoom", "135", "Not now"]) {
    await table.keyboard.type(text);
    await pressKeys(table, "Tab");
  }
  await table.keyboard.type("2\nRail\n");

  await expect
    .poll(async () => (await getShots(owner, projectId)).slice(3))
    .toMatchObject([
      {
        content: "Horn",
        shotSize: "ECU",
        movement: "zoom",
        focalLengthMm: 135,
        dialogue: "Not now",
        durationSec: 2,
      },
      {
        content: "Rail",
        shotSize: "ECU",
        movement: "static",
        focalLengthMm: null,
        dialogue: "",
        durationSec: 3,
      },
    ]);
});

test("Escape discards a cell's edit", async ({ table }) => {
  await table.getByText("Pier", { exact: true }).click();
  await table.keyboard.type(" at night");
  await expect(table.getByLabel("Frame content, shot 02")).toHaveValue("Pier at night");

  await pressKeys(table, "Escape", "ArrowDown");

  await expect(table.getByTestId("cell-content").nth(1)).toHaveText("Pier");
});

test("dragging the mouse across a cell's text selects it and does not swipe the row", async ({
  table,
}) => {
  await table.getByText("Pier", { exact: true }).click();
  const box = await table.getByLabel("Frame content, shot 02").boundingBox();

  await table.mouse.move(box.x + 150, box.y + box.height / 2);
  await table.mouse.down();
  await table.mouse.move(box.x + 2, box.y + box.height / 2, { steps: 20 });
  await table.mouse.up();
  await table.keyboard.type("Jetty\n");

  await expect(table.getByTestId("shot-row")).toHaveText([/Harbour/, /Jetty/, /Ticket/]);
});

test("an invalid number keeps the focus and states the range", async ({ table }) => {
  await table.getByTestId("cell-focalLengthMm").first().click();

  await table.keyboard.type("900\n");

  await expect(table.getByRole("alert")).toHaveText(
    "Focal length is a whole number from 8 to 800 mm",
  );
  await expect(table.getByLabel("Focal length, shot 01")).toBeFocused();
});

test("a row that another member inserts above does not interrupt typing", async ({
  table,
  owner,
  projectId,
}) => {
  await table.getByText("Pier", { exact: true }).click();
  await table.keyboard.type(" at");

  await createShots(owner, projectId, [{ content: "Titles", afterShotId: null }]);
  await expect(table.getByText("Titles")).toBeVisible();
  await table.keyboard.type(" night\n");

  await expect
    .poll(() => getContents(owner, projectId))
    .toEqual(["Titles", "Harbour", "Pier at night", "Ticket"]);
});

test("Alt with an arrow key moves the row", async ({ table, owner, projectId }) => {
  await table.getByText("Ticket").click();

  await pressKeys(table, "Alt+ArrowUp", "Alt+ArrowUp");

  await expect.poll(() => getContents(owner, projectId)).toEqual(["Ticket", "Harbour", "Pier"]);
});

test("dragging the handle reorders the rows", async ({ table, owner, projectId }) => {
  const handle = table.getByTestId("drag-handle").first();
  const box = await handle.boundingBox();

  await handle.hover();
  await table.mouse.down();
  await table.mouse.move(box.x + box.width / 2, box.y + 200, { steps: 40 });
  await table.mouse.up();

  await expect.poll(() => getContents(owner, projectId)).toEqual(["Pier", "Ticket", "Harbour"]);
});

for (const eventType of ["drop", "paste"] as const) {
  test(`an image is added to a row by ${eventType}`, async ({ table, owner, projectId }) => {
    const [, { id: shotId }] = await getShots(owner, projectId);
    await table.getByText("Pier", { exact: true }).click();

    await transferImage(table.getByLabel("Frame content, shot 02"), eventType);

    await expect
      .poll(() => callApi(owner, "GET", `/projects/${projectId}/changes`))
      .toMatchObject({ images: [{ shotId }] });
  });
}

test("a viewer's table has no entry row, and a cell opens the shot", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, toShots("Harbour"));
  const viewer = await addMember(owner, projectId, "viewer");
  const page = await openDevice(viewer, `/projects/${projectId}/shot-list`, DESKTOP_OPTIONS);
  await expect(page.getByText("Harbour")).toBeVisible();
  await expect(page.getByLabel("New shot")).toHaveCount(0);

  await page.getByText("Harbour").click();

  await expect(page).toHaveURL(new RegExp(`/shots/${shotId}$`));
});
