import type { Page } from "@playwright/test";

import {
  type Account,
  addMember,
  callApi,
  createAccount,
  createEmailAddress,
  createShots,
  getOutbox,
  uploadImage,
} from "./support/api";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import { signInThroughForm } from "./support/sign-in";
import { countStoredEntries } from "./support/stored-entries";

function sendInvite(owner: Account, projectId: string, email: string) {
  return callApi(owner, "POST", `/projects/${projectId}/invites`, { email, role: "viewer" });
}

async function selectMenuItem(page: Page, trigger: RegExp, label: string) {
  await getButton(page, trigger).click();
  await page.getByRole("menu").getByText(label).click();
}

test("a new user joins through the e-mailed link, and appears in the open list", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const email = createEmailAddress();
  const ownerPage = await openDevice(owner, `/projects/${projectId}/members`);
  await getButton(ownerPage, "Invite").click();
  await ownerPage.getByRole("textbox", { name: "E-mail" }).fill(email);
  await ownerPage.getByRole("radio", { name: /Status only/ }).click();
  await getButton(ownerPage, "Send invite").click();
  await expect(ownerPage.getByText("Invite sent")).toBeVisible();
  await getButton(ownerPage, "Close").click();
  await expect(ownerPage.getByText("Expires in 7 days")).toBeVisible();

  const { emails } = await getOutbox();
  const [path] = emails.find((message) => message.to === email).body.match(/\/invite\/\S+/);
  const page = await openDevice(null, path);
  await getButton(page, "Sign in to join").click();
  await signInThroughForm(page, email);
  await page.getByRole("textbox", { name: "Your name" }).fill("Sam Reyes");
  await getButton(page, "Continue").click();
  await getButton(page, "Join project").click();

  await expect(page).toHaveURL(`/projects/${projectId}/shot-list`);
  await expect(getButton(ownerPage, /Sam Reyes, Status only/)).toBeVisible();
  await expect(ownerPage.getByText("Pending invite")).toBeHidden();
});

test("the wrong account switches to the invited one and joins", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const { user } = await createAccount("Addressee");
  const { token } = await sendInvite(owner, projectId, user.email);
  const page = await openDevice(await createAccount("Other"), `/invite/${token}`);

  await getButton(page, "Switch account").click();
  await signInThroughForm(page, user.email);
  await getButton(page, "Join project").click();

  await expect(page).toHaveURL(`/projects/${projectId}/shot-list`);
});

test("a revoked link says so", async ({ owner, projectId, openDevice }) => {
  const { token } = await sendInvite(owner, projectId, createEmailAddress());
  const ownerPage = await openDevice(owner, `/projects/${projectId}/members`);
  await selectMenuItem(ownerPage, /^Manage the invite/, "Revoke invite");
  await getButton(ownerPage, "Revoke").click();
  await expect(ownerPage.getByText("Pending invite")).toBeHidden();

  const page = await openDevice(null, `/invite/${token}`);

  await expect(page.getByText("This invite was revoked")).toBeVisible();
});

test("a role change takes the controls from an open app", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const member = await addMember(owner, projectId, "editor", "Theo");
  const memberPage = await openDevice(member, `/projects/${projectId}/members`);
  const ownerPage = await openDevice(owner, `/projects/${projectId}/members`);
  await expect(memberPage.getByText("Clients")).toBeVisible();

  await selectMenuItem(ownerPage, /Theo, Can edit/, "View only");

  await expect(memberPage.getByTestId(`member-${member.user.id}`)).toContainText("View only");
  await expect(memberPage.getByText("Clients")).toBeHidden();
  await expect(memberPage.getByText("On set")).toBeHidden();
});

test("a removed member is taken out of the project and keeps none of its data", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const [shotId] = await createShots(owner, projectId, [{ content: "Door opens" }]);
  await uploadImage(owner, projectId, shotId);
  const member = await addMember(owner, projectId, "editor", "Theo");
  const memberPage = await openDevice(member, `/projects/${projectId}/board`);
  await expect
    .poll(async () => Object.keys(await countStoredEntries(memberPage, projectId)))
    .toEqual(["takeboard-images", "takeboard-rows"]);

  const ownerPage = await openDevice(owner, `/projects/${projectId}/members`);
  await selectMenuItem(ownerPage, /Theo, Can edit/, "Remove from project");
  await getButton(ownerPage, "Remove").click();

  await expect(memberPage.getByText("Project unavailable")).toBeVisible();
  await expect.poll(() => countStoredEntries(memberPage, projectId)).toEqual({});
  await expect
    .poll(() => memberPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("Night Ferry");
});

test("a member leaves, and a new invite brings them back", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const member = await addMember(owner, projectId, "editor");
  const page = await openDevice(member, `/projects/${projectId}/members`);

  await getButton(page, "Leave project").click();
  await getButton(page, "Leave").click();
  await expect(page.getByText("Create your first project")).toBeVisible();

  await createShots(owner, projectId, [{ content: "Door opens" }]);
  await sendInvite(owner, projectId, member.user.email);
  await getButton(page, "Join Night Ferry").click();
  await expect(page.getByText("Door opens")).toBeVisible();
});
