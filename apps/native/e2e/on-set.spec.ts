import type { Locator, Page } from "@playwright/test";

import { addMember, callApi, createProject, createRow, createShots, getShots } from "./support/api";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test } from "./support/fixtures";

const SHOTS = [{ content: "Door opens" }, { content: "She turns" }, { content: "Ferry leaves" }];
const SYNC_TIMEOUT_MS = 3000;

async function expectOpenShot(page: Page, content: string) {
  await expect(page.getByRole("heading", { name: content })).toBeInViewport({ ratio: 1 });
}

/** The pager turns on release velocity, so the events carry fixed timestamps 16 ms apart. */
async function swipeLeft(page: Page, start: Locator) {
  const { x, y, width, height } = (await start.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const types = ["touchStart", ...Array(8).fill("touchMove"), "touchEnd"];
  const startTimeSec = Date.now() / 1000;

  for (const [index, type] of types.entries()) {
    const touchPoint = { x: x + width / 2 - index * 30, y: y + height / 2 };
    await session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: type === "touchEnd" ? [] : [touchPoint],
      timestamp: startTimeSec + index * 0.016,
    });
  }
}

async function getStoredTakes(...args: Parameters<typeof getShots>) {
  return (await getShots(...args)).map((shot) => shot.takes);
}

test("acceptance 4: takes and status reach a second device within 3 s", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, SHOTS);
  const scriptSupervisor = await addMember(owner, projectId, "status");
  const deviceA = await openDevice(scriptSupervisor, `/projects/${projectId}/on-set`);
  const deviceB = await openDevice(owner, `/projects/${projectId}/on-set`);
  await expect(deviceB.getByRole("status", { name: "3 remaining" })).toBeVisible();

  await deviceA.getByRole("button", { name: "+ take" }).tap();
  await deviceA.getByRole("button", { name: "+ take" }).tap();
  await deviceA.getByRole("button", { name: "Mark shot" }).tap();

  await Promise.all(
    [
      deviceB.getByRole("status", { name: "Takes: 2" }),
      deviceB.getByRole("button", { name: "Marked shot" }),
      deviceB.getByRole("status", { name: "2 remaining" }),
    ].map((locator) => expect(locator).toBeVisible({ timeout: SYNC_TIMEOUT_MS })),
  );
});

test("a shot inserted before the open one does not move the page", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, SHOTS);
  await callApi(owner, "PATCH", `/projects/${projectId}/shots/${shotId}`, { status: "shot" });
  const page = await openDevice(owner, `/projects/${projectId}/on-set`);
  await expectOpenShot(page, "She turns");

  await createRow(owner, projectId, "shots", { content: "Pickup", afterShotId: null });
  await expect(page.getByRole("status", { name: "3 remaining" })).toBeVisible();

  await expectOpenShot(page, "She turns");
  await page.getByRole("button", { name: "+ take" }).tap();
  await expect.poll(() => getStoredTakes(owner, projectId)).toEqual([0, 1, 1, 0]);
});

test("a swipe that starts on a take button turns the page and counts no take", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, SHOTS);
  const page = await openDevice(owner, `/projects/${projectId}/on-set`);
  await expectOpenShot(page, "Door opens");

  await swipeLeft(page, page.getByRole("button", { name: "+ take" }));
  await expectOpenShot(page, "She turns");
  await page.getByRole("button", { name: "+ take" }).tap();

  await expect.poll(() => getStoredTakes(owner, projectId)).toEqual([0, 1, 0]);
});

test("a mouse drag that starts on a take button counts no take", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, SHOTS);
  const page = await openDevice(owner, `/projects/${projectId}/on-set`, DESKTOP_OPTIONS);

  await page.getByRole("button", { name: "+ take" }).hover();
  const { y } = (await page.getByRole("button", { name: "+ take" }).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(800, y + 50, { steps: 20 });
  // Reversing before the release returns to the first page.
  await page.mouse.move(900, y + 50, { steps: 20 });
  await page.mouse.up();
  await page.keyboard.press("+");
  await page.keyboard.press("m");

  // Writes are stored in order, so the mark follows any take that the drag caused.
  await expect
    .poll(async () => (await getShots(owner, projectId)).some((shot) => shot.status === "shot"))
    .toBe(true);
  expect(await getStoredTakes(owner, projectId)).toEqual([1, 0, 0]);
});

test("the keyboard turns pages, counts takes and marks shots", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await createShots(owner, projectId, SHOTS);
  const page = await openDevice(owner, `/projects/${projectId}/on-set`, DESKTOP_OPTIONS);
  await expectOpenShot(page, "Door opens");

  for (const key of ["ArrowRight", "ArrowUp", "+", "+", "-", "m"]) await page.keyboard.press(key);

  await expect
    .poll(async () => (await getShots(owner, projectId))[1])
    .toMatchObject({ takes: 2, status: "shot" });
});

test("a 9:16 shot and its buttons fit a 360×640 screen", async ({ owner, openDevice }) => {
  const projectId = await createProject(owner, { aspectRatio: "9:16" });
  await createShots(owner, projectId, [{ content: "Steam rises", dialogue: "Smell that." }]);

  const page = await openDevice(owner, `/projects/${projectId}/on-set`, {
    viewport: { width: 360, height: 640 },
  });

  await expectOpenShot(page, "Steam rises");
  await expect(page.getByText("3.0s").last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Mark shot" })).toBeInViewport({ ratio: 1 });
});
