import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";

import { type Account, createAccount, createProject } from "./api";
import { APP_URL, PHONE_OPTIONS } from "./environment";

interface Fixtures {
  /** A new free account. */
  owner: Account;
  /** An empty project of `owner`, titled "Night Ferry". */
  projectId: string;
  /** Open `route` in a new browser context, which stands for one device. A null `account` is signed out. */
  openDevice: (
    account: Account | null,
    route: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

function createStorageState(account: Account | null): BrowserContextOptions["storageState"] {
  const localStorage = account
    ? [{ name: "takeboard.session", value: JSON.stringify(account) }]
    : [];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  owner: async ({}, provide) => provide(await createAccount()),
  projectId: async ({ owner }, provide) => provide(await createProject(owner)),
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (account, route, options) => {
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        storageState: createStorageState(account),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(route);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
