import { callApi, createEmailAddress, createProject, signIn } from "./support/api";
import { expect, test } from "./support/fixtures";
import { requestCode, signInThroughForm } from "./support/sign-in";

test("a new user signs in with a code, gives a name and creates a project", async ({
  openDevice,
}) => {
  const page = await openDevice(null, "/");

  await signInThroughForm(page, createEmailAddress());
  await page.getByRole("textbox", { name: "Your name" }).fill("Lena Okafor");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("Create your first project")).toBeVisible();
  await page.getByRole("button", { name: "New project" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("First Pour");
  await page.getByRole("radio", { name: "9:16" }).click();
  await page.getByRole("button", { name: "Create project" }).click();
  await expect(page).toHaveURL(/shot-list$/);
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "First Pour, Owner" })).toContainText("9:16");
});

test("a wrong code is refused and the right one still works", async ({ openDevice, owner }) => {
  const page = await openDevice(null, "/");
  const code = await requestCode(page, owner.user.email);
  const codeField = page.getByRole("textbox", { name: "6-digit code" });

  await codeField.fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("incorrect");
  await codeField.fill(code);

  await expect(page.getByRole("heading", { name: "Projects" })).toBeVisible();
});

test("a project link continues after sign-in", async ({ openDevice, owner, projectId }) => {
  const page = await openDevice(null, `/projects/${projectId}/settings`);

  await signInThroughForm(page, owner.user.email);

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Night Ferry");
});

test("acceptance 11: switching to English changes the menus and keeps the project name", async ({
  openDevice,
  owner,
}) => {
  await createProject(owner, { title: "夜戏" });
  const page = await openDevice(owner, "/", { locale: "zh-CN" });
  await expect(page.getByRole("button", { name: "夜戏, 所有者" })).toBeVisible();

  await page.getByRole("tab", { name: "我的" }).click();
  await page.getByRole("radio", { name: "English" }).click();

  await expect(page.getByRole("tab")).toHaveText(["Projects", "Inbox", "Me"]);
  await page.getByRole("tab", { name: "Projects" }).click();
  await page.getByRole("button", { name: "夜戏, Owner" }).click();
  await expect(page.getByRole("heading", { name: "夜戏" })).toBeVisible();
  await page.getByRole("button", { name: "Project menu" }).click();
  await expect(page.getByRole("menuitem", { name: "Settings" })).toBeVisible();
});

test("a language chosen offline reaches the account's other device", async ({
  openDevice,
  owner,
}) => {
  const page = await openDevice(owner, "/me");
  await expect(page.getByRole("radio", { name: "System" })).toBeChecked();

  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "繁體中文" }).click();
  await expect(page.getByRole("tab", { name: "專案" })).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await callApi(owner, "GET", "/me")).locale).toBe("zh-Hant");

  const otherPage = await openDevice(owner, "/");
  await expect(otherPage.getByRole("tab", { name: "專案" })).toBeVisible();
});

test("System follows the device live, and reports it to the server", async ({
  openDevice,
  owner,
}) => {
  const page = await openDevice(owner, "/");
  await expect(page.getByRole("tab", { name: "Projects" })).toBeVisible();
  const report = page.waitForRequest((request) => request.method() === "PATCH");

  await page.evaluate(() => {
    Object.defineProperty(navigator, "languages", { value: ["zh-HK"] });
    window.dispatchEvent(new Event("languagechange"));
  });

  await expect(page.getByRole("tab", { name: "專案" })).toBeVisible();
  expect((await report).headers()["accept-language"]).toBe("zh-Hant");
});

test("an error that is already shown follows a language change", async ({ openDevice, owner }) => {
  const page = await openDevice(owner, "about:blank");
  const json = { errors: [{ code: "error", detail: "Server error" }] };
  await page.route("**/api/v1/projects", (route) => route.fulfill({ status: 500, json }));
  await page.goto("/");
  await expect(page.getByText("The server had a problem.")).toBeVisible();

  await page.evaluate(() => {
    Object.defineProperty(navigator, "languages", { value: ["zh-CN"] });
    window.dispatchEvent(new Event("languagechange"));
  });

  await expect(page.getByText("服务器出了问题")).toBeVisible();
});

test("a new display name shows in the member list", async ({ openDevice, owner, projectId }) => {
  const membersPage = await openDevice(owner, `/projects/${projectId}/members`);
  const page = await openDevice(owner, "/account");

  await page.getByRole("textbox", { name: "Your name" }).fill("Lena Okafor");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(membersPage.getByText("Lena Okafor")).toBeVisible();
});

test("signing out returns to the sign-in form", async ({ openDevice, owner }) => {
  const page = await openDevice(owner, "/me");

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
});

test("deleting the account lists the owned projects and erases them", async ({
  openDevice,
  owner,
}) => {
  await createProject(owner, { title: "First Pour" });
  const page = await openDevice(owner, "/account");

  await page.getByRole("button", { name: "Delete account" }).click();
  await expect(page.getByRole("alertdialog")).toContainText("First Pour");
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete account" }).click();

  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
  await expect(page.getByText("Session expired")).toHaveCount(0);
  expect(await callApi(await signIn(owner.user.email), "GET", "/projects")).toEqual([]);
});
