import type { Page } from "@playwright/test";

import { type Account, addMember, callApi, createRow, createShots } from "./support/api";
import { expect, test } from "./support/fixtures";
import { readPrintedPdf } from "./support/pdf";

const PIER = { placeName: "Pier 4, East Harbour", lat: 50.7962, lng: -1.1087 };
const TEMPERATURES = /−?\d+ ?– ?−?\d+°C/;
const SUMMARIES = /Clear|Partly cloudy|Overcast|Showers|Rain/;

function getDateAfter(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

async function createSheet(owner: Account, projectId: string, date: string, values = {}) {
  const dayId = await createRow(owner, projectId, "shoot-days", { date });
  await createRow(owner, projectId, "call-sheets", { id: dayId, shootDayId: dayId, ...values });
  return { dayId, route: `/projects/${projectId}/call-sheet/${dayId}` };
}

async function getSunTime(page: Page, name: RegExp): Promise<string> {
  return page.getByRole("img", { name }).innerText();
}

test("acceptance 6: a map pin fills in weather and sun times", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const { route } = await createSheet(owner, projectId, getDateAfter(1));
  const page = await openDevice(owner, route);
  const conditions = page.getByTestId("conditions");

  await page.getByRole("button", { name: "Set location" }).tap();
  await page.getByTestId("map").tap();
  await page.getByRole("button", { name: "Save" }).tap();

  await expect(conditions.getByText(SUMMARIES)).toBeVisible();
  await expect(conditions.getByText(TEMPERATURES)).toBeVisible();
  await expect(page.getByRole("img", { name: /^Sunrise \d\d:\d\d$/ })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Sunset \d\d:\d\d$/ })).toBeVisible();

  await page.getByLabel("Date", { exact: true }).fill(getDateAfter(60));

  await expect(conditions.getByText("Forecast not yet available")).toBeVisible();
  await expect(conditions.getByText(TEMPERATURES)).toBeHidden();
  await expect(page.getByRole("img", { name: /^Sunrise \d\d:\d\d$/ })).toBeVisible();
});

test("acceptance 7: the PDF lists the whole call sheet", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const date = getDateAfter(1);
  const { dayId, route } = await createSheet(owner, projectId, date, {
    ...PIER,
    generalCall: "17:30",
    notes: "Park at the north gate.",
  });
  const sceneId = await createRow(owner, projectId, "scenes", {
    number: "1",
    name: "The Pier",
    timeOfDay: "dusk",
    shootDayId: dayId,
  });
  await createShots(owner, projectId, [{ sceneId, content: "Mara runs", durationSec: 4.5 }]);
  const crew = [
    { name: "Lena Okafor", role: "Director", callTime: "17:00" },
    { name: "Theo Marsh", role: "Cinematographer", callTime: "16:30" },
    { name: "Inês Duarte", role: "Cast", callTime: "18:15" },
  ];
  for (const values of crew)
    await createRow(owner, projectId, "crew-calls", { callSheetId: dayId, ...values });
  const page = await openDevice(owner, route);
  const summary = await page.getByText(SUMMARIES).innerText();
  const temperatures = await page.getByText(TEMPERATURES).innerText();
  const sunrise = await getSunTime(page, /^Sunrise/);
  const sunset = await getSunTime(page, /^Sunset/);

  await page.getByRole("button", { name: "Export PDF" }).tap();

  const pages = await readPrintedPdf(page);
  const longDate = new Date(date).toLocaleDateString("en", { dateStyle: "full", timeZone: "UTC" });
  expect(pages).toHaveLength(1);
  for (const text of [longDate, PIER.placeName, "17:30", summary, temperatures, sunrise, sunset]) {
    expect(pages[0]).toContain(text);
  }
  expect(pages[0]).toMatch(/The Pier\s+Dusk\s+1\s+4\.5s/);
  expect(pages[0]).toMatch(
    /Theo Marsh\s+Cinematographer\s+16:30\s+Lena Okafor\s+Director\s+17:00\s+Inês Duarte\s+Cast\s+18:15/,
  );
  expect(pages[0]).toMatch(/Park at the north gate\.[^]*Issued /);
});

test("a PDF with 60 crew rows repeats the table header on each page", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const { dayId, route } = await createSheet(owner, projectId, "2031-05-14", PIER);
  const names = Array.from({ length: 60 }, (_, index) => `Grip ${index + 100}`);
  for (const name of names)
    await createRow(owner, projectId, "crew-calls", { callSheetId: dayId, name });
  const page = await openDevice(owner, route);

  await page.getByRole("button", { name: "Export PDF" }).tap();

  const pages = await readPrintedPdf(page);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join("").match(/Grip \d+/g)).toEqual(names);
  for (const text of pages.filter((pageText) => pageText.includes("Grip"))) {
    expect(text.replaceAll(" ", "")).toContain("CALLTIME");
  }
});

test("an English PDF prints Chinese and markup as typed", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const values = { placeName: "横店影视城", notes: "<b>Bring</b> boots & 雨衣" };
  const { route } = await createSheet(owner, projectId, "2031-05-14", values);
  const page = await openDevice(owner, route);

  await page.getByRole("button", { name: "Export PDF" }).tap();

  const [text] = await readPrintedPdf(page);
  expect(text).toContain(values.placeName);
  expect(text).toContain(values.notes);
});

for (const timezoneId of ["Pacific/Auckland", "America/Los_Angeles"]) {
  test(`the date and the times read the same in ${timezoneId}`, async ({
    owner,
    projectId,
    openDevice,
  }) => {
    const kashgar = { lat: 39.47, lng: 75.99, generalCall: "00:30" };
    const { route } = await createSheet(owner, projectId, "2020-12-21", kashgar);

    const page = await openDevice(owner, route, { timezoneId });

    const sheet = page.getByTestId("call-sheet");
    await expect(sheet.getByText("Mon, Dec 21")).toBeVisible();
    await expect(sheet.getByText("00:30")).toBeVisible();
    await expect(page.getByRole("img", { name: "Sunrise 10:13" })).toBeVisible();
  });
}

test("place search tells the two 横店 apart and sets the time zone", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const { route } = await createSheet(owner, projectId, getDateAfter(1));
  const page = await openDevice(owner, route);

  await page.getByRole("button", { name: "Set location" }).tap();
  await page.getByLabel("Search for a town or city").fill("横店");
  await expect(page.getByRole("button", { name: /横店.*武汉/ })).toBeVisible();
  await page.getByRole("button", { name: /横店.*义乌/ }).tap();
  await page.getByRole("button", { name: "Save" }).tap();

  await expect
    .poll(async () => (await callApi(owner, "GET", `/projects/${projectId}/changes`)).callSheets[0])
    .toMatchObject({ placeName: "横店", lat: 29.15698, timeZone: "Asia/Shanghai" });
});

test("an offline edit reaches a viewer's sheet after reconnecting", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const { route } = await createSheet(owner, projectId, getDateAfter(1));
  const viewerPage = await openDevice(await addMember(owner, projectId, "viewer"), route);
  const page = await openDevice(owner, route);
  await expect(page.getByRole("textbox", { name: "Notes" })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Notes" }).fill("Hot meal at 20:45");
  await page.getByRole("textbox", { name: "Notes" }).blur();
  await page.context().setOffline(false);

  await expect(viewerPage.getByText("Hot meal at 20:45")).toBeVisible();
});
