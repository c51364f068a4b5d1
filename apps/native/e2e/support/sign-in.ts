import { expect, type Page } from "@playwright/test";

import { getSignInCode } from "./api";

/** Submit `email` in the sign-in form and return the code that the server sent to it. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  return getSignInCode(email);
}

export async function signInThroughForm(page: Page, email: string): Promise<void> {
  const code = await requestCode(page, email);
  await page.getByRole("textbox", { name: "6-digit code" }).fill(code);
}
