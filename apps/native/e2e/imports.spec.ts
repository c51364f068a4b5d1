import path from "node:path";

import type { Page } from "@playwright/test";

import { getShots } from "./support/api";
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
