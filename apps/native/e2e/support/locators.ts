import type { Page } from "@playwright/test";

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
