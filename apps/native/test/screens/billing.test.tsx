import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

import { unavailableBilling } from "@/lib/billing/unavailable-billing";

import {
  advanceTime,
  HttpError,
  pressButton,
  renderApp,
  runOnServer,
  setOnline,
  TestServer,
} from "../render-app";
import { FREE_ENTITLEMENT } from "../server/test-server";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));
jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(),
}));

const DAY_MS = 86_400_000;
const TRIAL_BUTTON = "Start 7-day free trial";
const SUCCESS_TITLE = "Takeboard Pro is on";
const OFFERS = [
  { id: "monthly", period: "month", price: 4.99, currency: "USD", trialDays: 7 },
  { id: "yearly", period: "year", price: 39.99, currency: "USD", trialDays: null },
];
const PRO = {
  tier: "pro",
  status: "pro",
  expiresAt: "2099-05-14T12:00:00Z",
  willRenew: true,
  isTrialEligible: false,
  manageUrl: "https://store.test/manage",
};
const LAPSED = { status: "lapsed", expiresAt: "2020-05-14T12:00:00Z", isTrialEligible: false };

function createAccount({ entitlement = {}, projectCount = 0, store = {} } = {}) {
  const server = new TestServer();
  for (let index = 0; index < projectCount; index++) server.addProject();
  const purchase = { receipt: "receipt-1", accountId: server.user.id };
  const billing = {
    getOffers: jest.fn(async () => OFFERS),
    purchase: jest.fn(async () => ({ status: "purchased", purchase })),
    restore: jest.fn(async () => purchase),
    getEntitlement: jest.fn(async () => null),
    ...store,
  };
  function setEntitlement(values) {
    server.addRoute("GET", "/entitlement", () => ({ ...FREE_ENTITLEMENT, ...values }));
    return { ...FREE_ENTITLEMENT, ...values };
  }
  const acceptReceipts = () => server.addRoute("POST", "/purchases", () => setEntitlement(PRO));
  const refuseReceipts = (status, code) =>
    server.addRoute("POST", "/purchases", () => {
      throw new HttpError(status, code);
    });
  setEntitlement(entitlement);
  acceptReceipts();
  const openRoute = (route) => renderApp({ server, route, services: { billing } });
  return { server, billing, purchase, setEntitlement, acceptReceipts, refuseReceipts, openRoute };
}

describe("New project", () => {
  test("skips the paywall below the limit, which invited projects do not count toward", async () => {
    const { server, openRoute } = createAccount({ projectCount: 2 });
    server.addProject({ role: "editor" });
    const app = await openRoute("/");
    expect(screen.getByText("2 of 3 free projects")).toBeOnTheScreen();

    await pressButton("New project");

    expect(app.getPathname()).toBe("/new-project");
  });

  test("skips the paywall for Pro", async () => {
    const app = await createAccount({ entitlement: PRO, projectCount: 3 }).openRoute("/");

    await pressButton("New project");

    expect(app.getPathname()).toBe("/new-project");
  });

  test("opens the paywall at the limit, and continues after the purchase", async () => {
    const app = await createAccount({ projectCount: 3 }).openRoute("/");
    await pressButton("New project");
    expect(screen.getByText("You’ve used your 3 free projects.")).toBeOnTheScreen();

    await pressButton(TRIAL_BUTTON);
    await pressButton("Start your next project");

    expect(app.getPathname()).toBe("/new-project");
  });
});

describe("paywall", () => {
  test("buys the selected plan and states its renewal terms", async () => {
    const { server, billing, openRoute } = createAccount();
    await openRoute("/paywall");

    await fireEvent.press(screen.getByRole("radio", { name: /Yearly/ }));
    expect(screen.getByText("$39.99 a year, renewing until you cancel.")).toBeOnTheScreen();
    await pressButton("Subscribe for $39.99 a year");

    expect(billing.purchase.mock.calls).toEqual([
      [{ offerId: "yearly", accountId: server.user.id, withTrial: false }],
    ]);
  });

  test("neither shows nor requests the trial for an ineligible account", async () => {
    const { billing, openRoute } = createAccount({ entitlement: LAPSED });
    await openRoute("/paywall");
    expect(screen.queryByText(/trial/)).toBeNull();

    await pressButton("Subscribe for $4.99 a month");

    expect(billing.purchase).toHaveBeenCalledWith(expect.objectContaining({ withTrial: false }));
  });

  test("shows a placeholder while the offers load", async () => {
    await createAccount({ store: { getOffers: () => new Promise(() => {}) } }).openRoute(
      "/paywall",
    );

    expect(screen.getByRole("progressbar", { name: "Loading plans" })).toBeOnTheScreen();
  });

  test("loads the offers again after a failure", async () => {
    const { billing, openRoute } = createAccount();
    billing.getOffers.mockRejectedValueOnce(new Error("Store failure"));
    await openRoute("/paywall");
    expect(screen.getByText("Couldn’t load the plans")).toBeOnTheScreen();

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });

  test("sells nothing offline", async () => {
    await createAccount().openRoute("/paywall");

    await setOnline(false);

    expect(screen.getByText(/Connect to see the plans/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: TRIAL_BUTTON })).toBeNull();
  });

  test("says that purchases are unavailable with the production Billing", async () => {
    await createAccount({ store: unavailableBilling }).openRoute("/paywall");

    expect(screen.getByText("Purchases aren’t available here")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
  });

  test("takes no second tap while purchasing", async () => {
    await createAccount({ store: { purchase: () => new Promise(() => {}) } }).openRoute("/paywall");

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByRole("button", { name: TRIAL_BUTTON })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
  });

  test.each([
    ["cancelled", /You haven’t been charged/],
    ["declined", /The payment was declined/],
    ["pending", /waiting for approval/],
  ])("explains a %s purchase", async (status, expectedText) => {
    await createAccount({ store: { purchase: async () => ({ status }) } }).openRoute("/paywall");

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("sends the receipt again, without a second payment, after a server failure", async () => {
    const { billing, acceptReceipts, refuseReceipts, openRoute } = createAccount();
    refuseReceipts(503, "store_unavailable");
    await openRoute("/paywall");
    await pressButton(TRIAL_BUTTON);
    expect(screen.getByText(/Your purchase is safe/)).toBeOnTheScreen();

    acceptReceipts();
    await pressButton("Try again");

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test("restores a subscription", async () => {
    await createAccount().openRoute("/paywall");

    await pressButton("Restore");

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test("says when there is nothing to restore", async () => {
    await createAccount({ store: { restore: async () => null } }).openRoute("/paywall");

    await pressButton("Restore");

    expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
  });

  test.each([
    [409, "purchase_owned_by_other_account", /belongs to another Takeboard account/],
    [400, "receipt_invalid", /couldn’t verify this purchase/],
  ])("explains the refusal %d %s", async (status, code, expectedText) => {
    const { refuseReceipts, openRoute } = createAccount();
    refuseReceipts(status, code);
    await openRoute("/paywall");

    await pressButton("Restore");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("confirms Pro and returns to Me when another device buys Pro", async () => {
    const { server, setEntitlement, openRoute } = createAccount();
    const app = await openRoute("/me");
    await pressButton("Upgrade");

    setEntitlement(PRO);
    await runOnServer(() => server.emit("entitlement:change"));
    await pressButton("Continue");

    expect(app.getPathname()).toBe("/me");
  });

  test("confirms a trial with the date of the first payment", async () => {
    const { server, setEntitlement, openRoute } = createAccount();
    server.addRoute("POST", "/purchases", () => setEntitlement({ ...PRO, status: "trial" }));
    await openRoute("/paywall");

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText("Your monthly plan starts on May 14, 2099.")).toBeOnTheScreen();
  });

  test("keeps the confirmation when a later refetch fails", async () => {
    const { server, openRoute } = createAccount();
    await openRoute("/paywall");
    await pressButton(TRIAL_BUTTON);

    server.addRoute("GET", "/entitlement", () => {
      throw new HttpError(500, "error");
    });
    await runOnServer(() => server.emit("entitlement:change"));

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test("offers the plans when the cached Pro tier has lapsed on the server", async () => {
    const { server, setEntitlement, openRoute } = createAccount({
      entitlement: PRO,
      projectCount: 3,
    });
    const app = await openRoute("/new-project");
    setEntitlement(LAPSED);
    server.addRoute("POST", "/projects", () => {
      throw new HttpError(409, "project_limit_reached");
    });

    await fireEvent.changeText(screen.getByLabelText("Title"), "Four");
    await pressButton("Create project");

    expect(app.getPathname()).toBe("/paywall");
    expect(screen.getByRole("button", { name: "Subscribe for $4.99 a month" })).toBeOnTheScreen();
  });

  test("opens the configured terms", async () => {
    process.env.EXPO_PUBLIC_TERMS_URL = "https://takeboard.test/terms";
    await createAccount().openRoute("/paywall");

    await fireEvent.press(screen.getByRole("link", { name: "Terms" }));

    expect(openBrowserAsync).toHaveBeenCalledWith("https://takeboard.test/terms");
  });
});

describe("a payment that the server missed", () => {
  test("is submitted at the next start", async () => {
    const { billing, purchase, openRoute } = createAccount();
    billing.getEntitlement.mockResolvedValue(purchase);

    await openRoute("/me");

    expect(screen.getByText("Takeboard Pro")).toBeOnTheScreen();
  });

  test("is submitted when the connection returns", async () => {
    const { billing, purchase, openRoute } = createAccount();
    await openRoute("/me");
    await setOnline(false);
    billing.getEntitlement.mockResolvedValue(purchase);

    await setOnline(true);

    expect(await screen.findByText("Takeboard Pro")).toBeOnTheScreen();
  });

  test("is left alone when another account made it", async () => {
    const { billing, purchase, openRoute } = createAccount();
    billing.getEntitlement.mockResolvedValue({ ...purchase, accountId: "other-user" });

    await openRoute("/me");

    expect(screen.getByText("Free plan")).toBeOnTheScreen();
  });
});

describe("Me", () => {
  test.each([
    ["free", {}, "2 of 3 projects used", "Upgrade"],
    ["renewing", PRO, "Renews on May 14, 2099", "Manage"],
    ["cancelled", { ...PRO, willRenew: false }, "Ends on May 14, 2099", "Manage"],
    ["lapsed", LAPSED, "Ended on May 14, 2020", "Upgrade"],
  ])("describes a %s plan", async (_, entitlement, expectedText, expectedAction) => {
    await createAccount({ entitlement, projectCount: 2 }).openRoute("/me");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: expectedAction })).toBeOnTheScreen();
  });

  test("counts the days left in a trial", async () => {
    const expiresAt = new Date(Date.now() + 3 * DAY_MS).toISOString();

    await createAccount({ entitlement: { ...PRO, status: "trial", expiresAt } }).openRoute("/me");

    expect(screen.getByText("3 days left")).toBeOnTheScreen();
  });

  test("opens the store's page with Manage", async () => {
    await createAccount({ entitlement: PRO }).openRoute("/me");

    await pressButton("Manage");

    expect(openURL).toHaveBeenCalledWith(PRO.manageUrl);
  });

  test("notices an expiry that sends no event", async () => {
    const expiresAt = new Date(Date.now() + 60_000).toISOString();
    const { setEntitlement, openRoute } = createAccount({ entitlement: { ...PRO, expiresAt } });
    await openRoute("/me");

    setEntitlement(LAPSED);
    await advanceTime(120_000);

    expect(screen.getByText("Pro has ended")).toBeOnTheScreen();
  });

  test("shows the last known tier after an offline start", async () => {
    const { openRoute } = createAccount({ entitlement: PRO });
    await openRoute("/me");
    await advanceTime(2000);
    await setOnline(false);

    await openRoute("/me");

    expect(screen.getByText("Takeboard Pro")).toBeOnTheScreen();
  });
});
