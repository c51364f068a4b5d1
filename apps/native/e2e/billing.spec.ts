import type { Page } from "@playwright/test";

import {
  type Account,
  callApi,
  createAccount,
  createProject,
  getShots,
  signIn,
} from "./support/api";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";

const getPaywall = (page: Page) => page.getByRole("heading", { name: "Room for every film" });

async function reachFreeLimit(owner: Account) {
  for (const title of ["One", "Two", "Three"]) await createProject(owner, { title });
}

async function startTrial(page: Page) {
  await getButton(page, "Start 7-day free trial").click();
  await getButton(page, "Pay").click();
}

/** Pay in the fake store without the app, as if its process had exited before the response. */
async function payInStore(storeAccount: string, buyer: Account) {
  await fetch(`${API_URL}/dev/store/accounts/${storeAccount}/purchase`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ offerId: "yearly", accountId: buyer.user.id }),
  });
}

test("acceptance 2: the paywall opens at 3 owned projects, and an invite still works", async ({
  owner,
  openDevice,
}) => {
  await reachFreeLimit(owner);
  const page = await openDevice(owner, "/");
  await expect(page.getByText("3 of 3 free projects")).toBeVisible();

  await getButton(page, "New project").click();
  await expect(getPaywall(page)).toBeVisible();
  await getButton(page, "Close").click();

  const director = await createAccount("Director");
  const projectId = await createProject(director, { title: "City After Dark" });
  await callApi(director, "POST", `/projects/${projectId}/invites`, {
    email: owner.user.email,
    role: "editor",
  });
  await getButton(page, "Join City After Dark").click();
  await expect(page).toHaveURL(`/projects/${projectId}/shot-list`);
  await page.goBack();

  await expect(page.getByText("City After Dark").filter({ visible: true })).toBeVisible();
  await expect(page.getByText("3 of 3 free projects")).toBeVisible();
});

test("Pro bought on one device shows on another, and a lapse keeps the fourth project editable", async ({
  owner,
  openDevice,
}) => {
  await reachFreeLimit(owner);
  const phone = await openDevice(owner, "/");
  const tablet = await openDevice(await signIn(owner.user.email), "/me");
  await getButton(tablet, "Upgrade").click();
  await expect(getButton(tablet, "Start 7-day free trial")).toBeVisible();

  await expect(phone.getByText("3 of 3 free projects")).toBeVisible();
  await getButton(phone, "New project").click();
  await startTrial(phone);
  await getButton(phone, "Start your next project").click();
  await phone.getByRole("textbox", { name: "Title" }).fill("Four");
  await getButton(phone, "Create project").click();
  await expect(phone).toHaveURL(/shot-list/);

  await expect(tablet.getByRole("heading", { name: "Takeboard Pro is on" })).toBeVisible();
  await getButton(tablet, "Continue").click();
  await expect(tablet.getByText("7 days left")).toBeVisible();

  await getButton(tablet, "Test store: lapse").click();
  await expect(tablet.getByText("Pro has ended")).toBeVisible();

  await phone.getByRole("textbox", { name: "New shot" }).fill("Door opens");
  await phone.keyboard.press("Enter");
  const projectId = new URL(phone.url()).pathname.split("/")[2];
  await expect.poll(() => getShots(owner, projectId)).toMatchObject([{ content: "Door opens" }]);

  await phone.goBack();
  await getButton(phone, "New project").click();
  await expect(getButton(phone, "Subscribe for $4.99 a month")).toBeVisible();
});

test("a payment that the server never heard of is confirmed at the next start", async ({
  owner,
  openDevice,
}) => {
  await payInStore(owner.user.id, owner);

  const page = await openDevice(owner, "/me");

  await expect(page.getByText(/^Renews on/)).toBeVisible();
});

test("another account's subscription is not restored", async ({ owner, openDevice }) => {
  await payInStore(owner.user.id, await createAccount("Buyer"));
  const page = await openDevice(owner, "/paywall");

  await getButton(page, "Restore").click();

  await expect(page.getByText(/belongs to another Takeboard account/)).toBeVisible();
});

test("an approval turns a pending purchase into Pro", async ({ owner, openDevice }) => {
  const page = await openDevice(owner, "/me");
  await getButton(page, "Test store: pending").click();
  await getButton(page, "Upgrade").click();
  await startTrial(page);
  await expect(page.getByText(/waiting for approval/)).toBeVisible();
  await getButton(page, "Close").click();

  await getButton(page, "Test store: renew").click();

  await expect(page.getByText("Pro trial")).toBeVisible();
});

test("Me follows a renewal, a cancellation and a refund", async ({ owner, openDevice }) => {
  const page = await openDevice(owner, "/me");

  for (const [event, expectedText] of [
    ["trial", /^7 days left/],
    ["renew", /^Renews on/],
    ["cancel", /^Ends on/],
    ["refund", /^Pro has ended/],
  ] as const) {
    await getButton(page, `Test store: ${event}`).click();
    await expect(page.getByText(expectedText)).toBeVisible();
  }
});

test("the last known tier shows when the server cannot be reached", async ({
  owner,
  openDevice,
}) => {
  await payInStore(owner.user.id, owner);
  const page = await openDevice(owner, "/me");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("yearly"));

  await page.route("**/api/v1/**", (route) => route.abort());
  await page.reload();

  await expect(page.getByText(/^Renews on/)).toBeVisible();
});
