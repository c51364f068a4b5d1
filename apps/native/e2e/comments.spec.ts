import { addMember, callApi, createRow, createShots } from "./support/api";
import { getComposer, getThreadPath, sendComment } from "./support/comments";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test } from "./support/fixtures";

const getUnreadCount = async (account) =>
  (await callApi(account, "GET", "/notifications")).unreadCount;

test("a viewer's comment appears live on another device", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const viewer = await addMember(owner, projectId, "viewer");
  const ownerPage = await openDevice(owner, getThreadPath(projectId));
  await expect(ownerPage.getByText("No comments yet")).toBeVisible();
  const viewerPage = await openDevice(viewer, getThreadPath(projectId));

  await sendComment(viewerPage, "Looks great");

  await expect(ownerPage.getByTestId("comment")).toContainText("Looks great");
});

test("a comment written offline shows at once and is sent on reconnect", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const member = await addMember(owner, projectId, "editor", "Theo");
  const page = await openDevice(owner, getThreadPath(projectId));
  await expect(getComposer(page)).toBeVisible();
  await page.context().setOffline(true);

  await sendComment(page, "@Theo no signal here");
  await expect(page.getByTestId("comment")).toContainText("Sends when you’re online");
  await page.context().setOffline(false);

  await expect.poll(() => getUnreadCount(member)).toBe(1);
});

test("the picker tells two members with one name apart", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const sameNameMember = await addMember(owner, projectId, "editor", "李娜");
  const member = await addMember(owner, projectId, "editor", "李娜");
  const page = await openDevice(owner, getThreadPath(projectId));

  await getComposer(page).pressSequentially("🎬＠李");
  await page.getByRole("button", { name: member.user.email }).tap();
  await page.keyboard.type("看一下");
  await page.getByRole("button", { name: "Send comment" }).tap();

  await expect(page.getByTestId("comment")).toContainText("🎬@李娜 看一下");
  await expect.poll(() => getUnreadCount(member)).toBe(1);
  expect(await getUnreadCount(sameNameMember)).toBe(0);
});

test("the keyboard picks a member in the middle of the text, then sends", async ({
  owner,
  projectId,
  openDevice,
}) => {
  await addMember(owner, projectId, "editor", "Tara");
  await addMember(owner, projectId, "editor", "Theo");
  const page = await openDevice(owner, getThreadPath(projectId), DESKTOP_OPTIONS);
  await getComposer(page).fill(" look");
  await page.keyboard.press("Home");

  await page.keyboard.type("@t");
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await page.keyboard.type("please ");
  await page.keyboard.press("Enter");

  await expect(page.getByTestId("comment")).toContainText("@Theo please look");
});

test("a mention follows its member's rename", async ({ owner, projectId, openDevice }) => {
  const member = await addMember(owner, projectId, "editor", "B");
  await createRow(owner, projectId, "comments", { body: "@B check framing" });
  const page = await openDevice(owner, getThreadPath(projectId));
  await expect(page.getByTestId("mention")).toHaveText("@B");

  await callApi(member, "PATCH", "/me", { displayName: "Bea" });

  await expect(page.getByTestId("mention")).toHaveText("@Bea");
});

test("an unsent comment survives a reload", async ({ owner, projectId, openDevice }) => {
  const page = await openDevice(owner, getThreadPath(projectId));
  await getComposer(page).fill("Half a thought");

  await page.reload();

  await expect(getComposer(page)).toHaveValue("Half a thought");
});

test("a comment that its author deletes disappears from another device", async ({
  owner,
  projectId,
  openDevice,
}) => {
  const author = await addMember(owner, projectId, "viewer", "Tara");
  await createRow(author, projectId, "comments", { body: "Wrong project" });
  const ownerPage = await openDevice(owner, getThreadPath(projectId));
  await expect(ownerPage.getByText("Wrong project")).toBeVisible();
  const authorPage = await openDevice(author, getThreadPath(projectId));

  await authorPage.getByRole("button", { name: "Actions for the comment by Tara" }).click();
  await authorPage.getByRole("menuitem", { name: "Delete" }).click();
  await authorPage.getByRole("button", { name: "Delete" }).click();

  await expect(ownerPage.getByText("No comments yet")).toBeVisible();
});

test("a long thread opens at its end and follows a new comment", async ({
  owner,
  projectId,
  openDevice,
}) => {
  for (let index = 1; index <= 40; index++) {
    await createRow(owner, projectId, "comments", { body: `Note ${index}` });
  }
  const page = await openDevice(owner, getThreadPath(projectId));
  await expect(page.getByText("Note 40")).toBeInViewport();

  await createRow(owner, projectId, "comments", { body: "Newest note" });

  await expect(page.getByText("Newest note")).toBeInViewport();
});

for (const tab of ["shot-list", "board"]) {
  test(`${tab} shows a shot's comment count`, async ({ owner, projectId, openDevice }) => {
    const [shotId] = await createShots(owner, projectId, [{ content: "Door opens" }]);
    await createRow(owner, projectId, "comments", { shotId, body: "First" });
    await createRow(owner, projectId, "comments", { shotId, body: "Second" });

    const page = await openDevice(owner, `/projects/${projectId}/${tab}`);

    await expect(page.getByRole("img", { name: "2 comments" })).toBeVisible();
  });
}
