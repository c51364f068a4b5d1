import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { parse } from "papaparse";

import { callApi, createProject, getShots, importShots, uploadImage } from "./support/api";
import { expect, test } from "./support/fixtures";
import { readPrintedPdf } from "./support/pdf";

const USER_TEXT = "他說：「走吧」𠮷 👨‍👩‍👧";
const SCENES = [
  { number: "1", name: "The Pier", locationNote: "Pier 4", timeOfDay: "dusk" },
  { number: "2", name: "Boarding", timeOfDay: "night" },
];
const SHOTS = [
  {
    sceneIndex: 0,
    content: "Door opens",
    shotSize: "ELS",
    movement: "crane",
    focalLengthMm: 24,
    durationSec: 4.5,
    status: "shot",
    takes: 2,
  },
  {
    sceneIndex: 0,
    content: '=SUM(1;2), "quoted"',
    dialogue: USER_TEXT,
    notes: "Line one\nLine two",
  },
  {
    sceneIndex: 1,
    content: "Rope slips",
    shotSize: "INSERT",
    movement: "other",
    status: "dropped",
  },
  { content: "'@ no scene", dialogue: "—" },
  { sceneIndex: 0 },
];

const createNumberedShots = (count) =>
  Array.from({ length: count }, (_, index) => ({ content: `Frame ${index + 1}` }));

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: buttonName }).click(),
  ]);
  return { fileName: download.suggestedFilename(), path: await download.path() };
}

async function exportCsv(page: Page) {
  await page.getByRole("radio", { name: /CSV/ }).click();
  const file = await downloadFile(page, /CSV$/);
  const text = await readFile(file.path, "utf8");
  return { ...file, text, rows: parse(text, { skipEmptyLines: true }).data };
}

async function exportPdf(page: Page) {
  await page.getByRole("button", { name: "Export PDF" }).click();
  await page.getByRole("button", { name: "Not now" }).click();
  return readPrintedPdf(page);
}

/** Return the image's size and how many distinct colors its lower half has. */
async function inspectImage(page: Page, path: string) {
  return page.evaluate(
    async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
      context.drawImage(image, 0, 0);
      const pixels = context.getImageData(0, image.height / 2, image.width, image.height / 2).data;
      return {
        width: image.width,
        height: image.height,
        colorCount: new Set(new Uint32Array(pixels.buffer)).size,
      };
    },
    await readFile(path, "base64"),
  );
}

test("acceptance 12: the CSV has a header and every shot, the dropped one included", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await importShots(owner, projectId, SHOTS, SCENES);
  const page = await openDevice(owner, `/projects/${projectId}/board`);
  await page.getByRole("button", { name: "Project menu" }).click();
  await page.getByRole("menuitem", { name: "Export" }).click();

  const { fileName, rows } = await exportCsv(page);

  expect(fileName).toBe("Night Ferry.csv");
  expect(rows).toHaveLength(6);
  expect(rows[0].join()).toBe(
    "Shot number,Scene,Scene name,Location,Time of day,Frame content,Shot size,Movement,Focal length (mm),Dialogue,Duration (s),Status,Takes,Notes",
  );
  expect(rows[1].join()).toBe("01,1,The Pier,Pier 4,Dusk,Door opens,ELS,crane,24,,4.5,shot,2,");
  expect(rows.map((row) => row[11])).toEqual([
    "Status",
    "shot",
    "ready",
    "dropped",
    "ready",
    "draft",
  ]);
});

test("an export of one scene keeps the project's shot numbers", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await importShots(owner, projectId, SHOTS, SCENES);
  const page = await openDevice(owner, `/projects/${projectId}/export`);
  await page.getByRole("radio", { name: "One scene" }).click();

  const { rows } = await exportCsv(page);

  expect(rows.slice(1).map(([number]) => number)).toEqual(["01", "02", "05"]);
});

for (const locale of ["en-US", "zh-CN", "zh-TW"]) {
  test(`the ${locale} CSV imports back to the same shots`, async ({
    owner,
    projectId,
    openDevice,
  }) => {
    await importShots(owner, projectId, SHOTS, SCENES);
    const { text } = await exportCsv(
      await openDevice(owner, `/projects/${projectId}/export`, { locale }),
    );
    const form = new FormData();
    form.set("file", new Blob([text]), "export.csv");

    const preview = await callApi(
      owner,
      "POST",
      `/projects/${await createProject(owner)}/imports/preview`,
      form,
    );

    const expectedShots = (await getShots(owner, projectId)).map(
      (
        { content, shotSize, movement, focalLengthMm, dialogue, durationSec, status, takes, notes },
        index,
      ) => ({
        content,
        shotSize,
        movement,
        focalLengthMm,
        dialogue,
        durationSec,
        status,
        takes,
        notes,
        number: `0${index + 1}`,
        sceneIndex: SHOTS[index].sceneIndex ?? null,
      }),
    );
    expect(preview).toMatchObject({ scenes: SCENES, shots: expectedShots, warnings: [] });
  });
}

test("the PDF lists scenes, shots without one, and users' text unchanged", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await importShots(owner, projectId, SHOTS, SCENES);

  const [text] = await exportPdf(await openDevice(owner, `/projects/${projectId}/export`));

  for (const expected of [
    "Scene 1 · The Pier",
    "No scene",
    '=SUM(1;2), "quoted"',
    "Dropped",
    "0:13.5",
  ]) {
    expect(text).toContain(expected);
  }
  expect(text.replace(/\s/g, "")).toContain(USER_TEXT.replace(/\s/g, ""));
});

test("the PDF repeats its header and keeps long dialogue whole at a page boundary", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await importShots(owner, projectId, [
    ...createNumberedShots(12),
    { content: "Monologue", dialogue: "渡".repeat(1000) },
  ]);

  const pageTexts = await exportPdf(await openDevice(owner, `/projects/${projectId}/export`));

  expect(pageTexts.map((text) => text.match(/渡/g)?.length ?? 0)).toEqual([0, 1000]);
  expect(pageTexts[1].replace(/\s/g, "")).toContain("CONTENTANDDIALOGUE");
});

test("a short storyboard downloads as one long image with its picture", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await importShots(owner, projectId, createNumberedShots(2));
  await uploadImage(owner, projectId, (await getShots(owner, projectId))[1].id);
  const page = await openDevice(owner, `/projects/${projectId}/export`);
  await page.getByRole("radio", { name: "Long image" }).click();

  const { fileName, path } = await downloadFile(page, "Export long image");

  expect(fileName).toBe("Night Ferry.jpg");
  expect((await inspectImage(page, path)).colorCount).toBeGreaterThan(10_000);
});

test("80 portrait shots come out in numbered parts, none blank", async ({ owner, openDevice }) => {
  const projectId = await createProject(owner, { aspectRatio: "9:16" });
  await importShots(owner, projectId, createNumberedShots(80));
  const page = await openDevice(owner, `/projects/${projectId}/export`);
  await page.getByRole("radio", { name: "Long image" }).click();
  await page.getByRole("button", { name: "Export long image" }).click();
  await expect(page.getByText("Shots 73–80")).toBeVisible({ timeout: 90_000 });

  for (let partNumber = 1; partNumber <= 10; partNumber++) {
    const { fileName, path } = await downloadFile(page, `Part ${partNumber} of 10`);
    const { width, height, colorCount } = await inspectImage(page, path);

    expect([fileName, width]).toEqual([`Night Ferry.${partNumber}.jpg`, 800]);
    expect(height).toBeLessThanOrEqual(4000);
    expect(colorCount).toBeGreaterThan(100);
  }
});
