import path from "node:path";

import type { Page } from "@playwright/test";

import { getShots } from "./support/api";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test } from "./support/fixtures";

const SAMPLES_DIRECTORY = path.join(__dirname, "../../server/takeboard/imports/tests/samples");

async function chooseFile(page: Page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Choose a file" }).click(),
  ]);
  await chooser.setFiles(file);
}

test("a file is previewed with its warnings, then added with its numbers", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/import`);
  await chooseFile(page, path.join(SAMPLES_DIRECTORY, "pasted-from-spreadsheet.tsv"));
  await expect(page.getByText("Row 3: “B-roll” doesn’t fit its column")).toBeVisible();

  await page.getByRole("switch", { name: "Keep the list’s shot numbers" }).click();
  await page.getByRole("button", { name: "Add 2 shots" }).click();

  await expect(page.getByText("4B", { exact: true })).toBeVisible();
  expect(await getShots(owner, projectId)).toMatchObject([
    { number: "4A" },
    { number: "4B", content: "=steam rising" },
  ]);
});

test("Undo removes an import", async ({ owner, projectId, openDevice }) => {
  const page = await openDevice(owner, `/projects/${projectId}/import`);
  await chooseFile(page, path.join(SAMPLES_DIRECTORY, "excel-gb18030.csv"));
  await page.getByRole("button", { name: "Add 3 shots" }).click();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect.poll(() => getShots(owner, projectId)).toEqual([]);
});

test("an unreadable file gets a message that names the cause", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/import`);

  await chooseFile(page, {
    name: "list.xlsx",
    mimeType: "application/zip",
    buffer: Buffer.from("PK\x03\x04broken"),
  });

  await expect(page.getByRole("alert")).toContainText("This file can’t be read.");
});

test("60 rows pasted on a desktop, remapped and edited by keyboard, reach a phone", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const route = `/projects/${projectId}/shot-list`;
  const phone = await openDevice(owner, route);
  const desktop = await openDevice(owner, route, {
    ...DESKTOP_OPTIONS,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const rows = Array.from(
    { length: 60 },
    (_, index) => `Frame ${index + 1}\tWide\tLine ${index + 1}`,
  );
  await desktop.getByLabel("New shot").focus();
  await desktop.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ["Description\tSize\tAudio", ...rows].join("\n"),
  );

  await desktop.keyboard.press("ControlOrMeta+V");
  await desktop.getByRole("alertdialog").getByRole("button", { name: "Import" }).click();
  await desktop.getByRole("button", { name: "Audio: Keep in notes" }).click();
  await desktop.getByRole("menuitem", { name: "Dialogue" }).click();
  await expect(desktop.getByRole("button", { name: "Audio: Dialogue" })).toBeVisible();
  await desktop.getByRole("button", { name: "Add 60 shots" }).click();
  await desktop.getByTestId("cell-content").getByText("Frame 1", { exact: true }).click();
  await desktop.keyboard.press("Escape");
  for (let number = 1; number <= 10; number++) await desktop.keyboard.type(`Edited ${number}\n`);

  for (let number = 1; number <= 10; number++) {
    await expect(phone.getByTestId("shot-row").nth(number - 1)).toContainText(
      `Edited ${number}LSStatic3.0s“Line ${number}”`,
    );
  }
  expect(await getShots(owner, projectId)).toHaveLength(60);
});
