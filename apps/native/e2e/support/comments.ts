import type { Page } from "@playwright/test";

export const getThreadPath = (projectId: string) => `/projects/${projectId}/comments`;

export const getComposer = (page: Page) => page.getByRole("textbox", { name: "Comment" });

export async function sendComment(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await page.getByRole("button", { name: "Send comment" }).click();
}
