import sync from "../src/locales/en/sync";
import {
  addMember,
  callApi,
  createProject,
  createRow,
  createShots,
  getOutbox,
  signIn,
} from "./support/api";
import { getThreadPath, sendComment } from "./support/comments";
import { expect, test as baseTest } from "./support/fixtures";
import { signInThroughForm } from "./support/sign-in";

const test = baseTest.extend<{ member; shotId; mentionMember; openRegisteredDevice }>({
  member: async ({ owner, projectId }, provide) =>
    provide(await addMember(owner, projectId, "viewer", "B")),
  shotId: async ({ owner, projectId }, provide) => {
    const shots = [{ content: "Wide of the pier" }, { content: "Door opens" }];
    await provide((await createShots(owner, projectId, shots))[1]);
  },
  mentionMember: ({ owner, projectId, shotId, member: _member }, provide) =>
    provide(() => createRow(owner, projectId, "comments", { shotId, body: "@B check framing" })),
  /** Opens a device and waits until the server has its push token. */
  openRegisteredDevice: ({ openDevice }, provide) =>
    provide(async (account, route = "/") => {
      const page = await openDevice(account, "about:blank");
      await Promise.all([page.waitForResponse(isRegistration), page.goto(route)]);
      return page;
    }),
});

const isRegistration = (response) =>
  response.url().endsWith("/me/device-token") && response.request().method() === "PUT";
const getPush = (page) =>
  page.getByTestId("push-banner").getByRole("button", { name: "mentioned you" });
const getInboxTab = (page) => page.getByRole("tab", { name: "Inbox" });
const getPushedTokens = async (account) =>
  (await getOutbox()).pushMessages
    .filter(({ data }) => data.recipientId === account.user.id)
    .map(({ token }) => token);

test("acceptance 9: a mention sends a push whose tap opens that shot's thread", async ({
  owner,
  member,
  projectId,
  shotId,
  openDevice,
  openRegisteredDevice,
}) => {
  const deviceB = await openRegisteredDevice(member);
  const deviceA = await openDevice(owner, `/projects/${projectId}/shots/${shotId}`);

  await deviceA.getByRole("button", { name: "Comments" }).click();
  await sendComment(deviceA, "@B check framing");

  await expect(getPush(deviceB)).toContainText("Owner mentioned you in Night Ferry");
  await getPush(deviceB).click();
  await expect(deviceB.getByText("02 · Door opens")).toBeVisible();
  await expect(deviceB.getByTestId("linked-comment")).toContainText("@B check framing");
  expect(await getPushedTokens(member)).toHaveLength(1);
});

test("a tap scrolls a long thread to the comment", async ({
  owner,
  member,
  projectId,
  shotId,
  mentionMember,
  openRegisteredDevice,
}) => {
  const page = await openRegisteredDevice(member);
  for (let index = 0; index < 60; index++) {
    if (index === 30) await mentionMember();
    await createRow(owner, projectId, "comments", { shotId, body: `Note ${index}` });
  }

  await getPush(page).click();

  await expect(page.getByTestId("linked-comment")).toBeInViewport({ ratio: 1 });
});

test("a tap inside another project opens the mention's project", async ({
  member,
  mentionMember,
  openRegisteredDevice,
}) => {
  const otherProjectId = await createProject(member, { title: "First Pour" });
  const page = await openRegisteredDevice(member, getThreadPath(otherProjectId));
  await mentionMember();

  await getPush(page).click();

  await expect(page.getByTestId("linked-comment")).toContainText("@B check framing");
});

test("a tap while signed out opens the thread after signing in", async ({
  member,
  mentionMember,
  openRegisteredDevice,
}) => {
  const page = await openRegisteredDevice(member, "/me");
  await mentionMember();
  await expect(getPush(page)).toBeVisible();
  await callApi(member, "POST", "/auth/sign-out");
  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();

  await getPush(page).click();
  await signInThroughForm(page, member.user.email);

  await expect(page.getByTestId("linked-comment")).toContainText("@B check framing");
});

test("a tap on a deleted shot's mention explains it", async ({
  owner,
  member,
  projectId,
  shotId,
  mentionMember,
  openRegisteredDevice,
}) => {
  const page = await openRegisteredDevice(member);
  await mentionMember();
  await callApi(owner, "DELETE", `/projects/${projectId}/shots/${shotId}`);

  await getPush(page).click();

  await expect(page.getByText("This shot was deleted")).toBeVisible();
});

test("a tap after a lost membership explains it", async ({
  owner,
  member,
  projectId,
  mentionMember,
  openRegisteredDevice,
}) => {
  const page = await openRegisteredDevice(member);
  await mentionMember();
  const { memberships } = await callApi(owner, "GET", `/projects/${projectId}/changes`);
  const membership = memberships.find(({ userId }) => userId === member.user.id);
  await callApi(owner, "DELETE", `/projects/${projectId}/members/${membership.id}`);

  await getPush(page).click();

  await expect(page.getByRole("heading", { name: sync.project.removedTitle })).toBeVisible();
});

test("a signed-out device gets no push", async ({
  member,
  mentionMember,
  openRegisteredDevice,
}) => {
  const page = await openRegisteredDevice(member, "/me");
  await Promise.all([
    page.waitForResponse("**/auth/sign-out"),
    page.getByRole("button", { name: "Sign out" }).click(),
  ]);

  await mentionMember();

  expect(await getPushedTokens(member)).toEqual([]);
});

test("the badge and the unread state follow the account across devices", async ({
  member,
  mentionMember,
  openDevice,
}) => {
  const phone = await openDevice(member, "/inbox");
  const tablet = await openDevice(await signIn(member.user.email), "/");
  await expect(phone.getByText("No mentions yet")).toBeVisible();

  await mentionMember();
  await expect(getInboxTab(tablet)).toContainText("1");
  await phone.getByRole("button", { name: /^Unread.*Night Ferry · Shot 02/ }).click();

  await expect(phone.getByTestId("linked-comment")).toBeVisible();
  await expect(getInboxTab(tablet)).not.toContainText("1");
});

test("Mark all read works offline and reaches the server on reconnect", async ({
  member,
  mentionMember,
  openDevice,
}) => {
  await mentionMember();
  const page = await openDevice(member, "/inbox");
  await expect(getInboxTab(page)).toContainText("1");
  await page.context().setOffline(true);

  await page.getByRole("button", { name: "Mark all read" }).click();
  await expect(page.getByRole("heading", { name: "Earlier" })).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await callApi(member, "GET", "/notifications")).unreadCount)
    .toBe(0);
});

test("Back returns from a mention's thread to the Inbox", async ({
  member,
  mentionMember,
  openDevice,
}) => {
  await mentionMember();
  const page = await openDevice(member, "/inbox");
  await page.getByRole("button", { name: /^Unread/ }).click();
  await expect(page.getByRole("textbox")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("heading", { name: "Earlier" })).toBeVisible();
});

test("the thread's thumbnail opens its shot", async ({
  member,
  shotId,
  mentionMember,
  openDevice,
}) => {
  await mentionMember();
  const page = await openDevice(member, "/inbox");
  await page.getByRole("button", { name: /^Unread/ }).click();

  await page.getByRole("button", { name: "Open shot 02" }).click();

  await expect(page).toHaveURL(new RegExp(`/shots/${shotId}`));
});
