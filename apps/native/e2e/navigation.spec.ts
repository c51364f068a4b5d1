import { createProject, createShots } from "./support/api";
import { DESKTOP_OPTIONS } from "./support/environment";
import { expect, test } from "./support/fixtures";

test("Back leads from a reloaded screen to its project, then to Projects", async ({
  openDevice,
  owner,
  projectId,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/settings`);
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL(`/projects/${projectId}/shot-list`);
  await page.getByRole("tab", { name: "Board" }).click();
  await expect(page).toHaveURL(`/projects/${projectId}/board`);
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("heading", { name: "Projects" })).toBeVisible();
});

test("the browser's Back returns to the previous tab", async ({ openDevice, owner, projectId }) => {
  const page = await openDevice(owner, `/projects/${projectId}/board`);
  await page.getByRole("tab", { name: "Members" }).click();
  await expect(page).toHaveURL(/members$/);

  await page.goBack();

  await expect(page.getByRole("tab", { name: "Board" })).toHaveAttribute("aria-selected", "true");
});

test("the sidebar reaches every tab from a pushed screen", async ({
  openDevice,
  owner,
  projectId,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/settings`, DESKTOP_OPTIONS);

  for (const name of ["Members", "Board", "Inbox", "Me", "Projects"]) {
    await page.getByRole("link", { name, exact: true }).click();
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  }
});

test("opening a second project shows that project", async ({ openDevice, owner, projectId }) => {
  await createProject(owner, { title: "First Pour" });
  const page = await openDevice(owner, `/projects/${projectId}/board`);
  await expect(page.getByRole("heading", { name: "Board", exact: true })).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "First Pour" }).click();

  await expect(page.getByRole("heading", { name: "First Pour" })).toBeVisible();
});

test("a list below another screen stays virtualized", async ({ openDevice, owner, projectId }) => {
  const shots = Array.from({ length: 60 }, (_, index) => ({ content: `Frame ${index}` }));
  await createShots(owner, projectId, shots);
  const page = await openDevice(owner, `/projects/${projectId}/board`);
  const firstCard = page.getByText("Frame 0", { exact: true }).last();
  await expect(firstCard).toBeVisible();

  await page.getByRole("button", { name: "Project menu" }).click();
  await page.getByRole("menuitem", { name: "Settings" }).click();

  await expect(firstCard).toBeHidden();
  expect(await firstCard.evaluate((element) => element.clientHeight)).toBeGreaterThan(0);
  await expect(page.getByText("Frame 59")).toHaveCount(0);
});

test("Escape asks before it closes a sheet with typed text", async ({ openDevice, owner }) => {
  const page = await openDevice(owner, "/new-project", DESKTOP_OPTIONS);
  await page.getByRole("textbox", { name: "Title" }).fill("First Pour");

  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(page).toHaveURL("/");
});

test("a closed menu returns the focus to its button", async ({ openDevice, owner, projectId }) => {
  const page = await openDevice(owner, `/projects/${projectId}/board`, DESKTOP_OPTIONS);
  const menuButton = page.getByRole("button", { name: "Project menu" });
  await menuButton.press("Enter");
  await expect(page.getByRole("menuitem", { name: "Comments" })).toBeFocused();

  await page.keyboard.press("Escape");

  await expect(menuButton).toBeFocused();
});

test("the owner deletes a project by typing its title", async ({
  openDevice,
  owner,
  projectId,
}) => {
  const page = await openDevice(owner, `/projects/${projectId}/settings`);
  const deleteButton = page.getByRole("button", { name: "Delete project" });

  await deleteButton.click();
  await expect(deleteButton).toBeDisabled();
  await page.getByRole("textbox", { name: "Type the title to confirm" }).fill("Night Ferry");
  await deleteButton.click();

  await expect(page.getByText("Create your first project")).toBeVisible();
});
