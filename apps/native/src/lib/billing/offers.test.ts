import type { Offer } from "@/lib/billing/billing";
import { applyTrialEligibility, formatPrice, getSavingPercent } from "@/lib/billing/offers";

const monthly: Offer = { id: "m", period: "month", price: 4.99, currency: "USD", trialDays: 7 };
const yearly: Offer = { id: "y", period: "year", price: 39.99, currency: "USD", trialDays: null };

test.each([
  ["en", 4.99, "USD", "$4.99"],
  ["zh-Hans", 4.99, "USD", "US$4.99"],
  ["zh-Hans", 38, "CNY", "¥38.00"],
  ["en", 700, "JPY", "¥700"],
])("formats a price for %s: %d %s is %s", (locale, price, currency, expected) => {
  expect(formatPrice({ price, currency }, locale)).toBe(expected);
});

test("compares the yearly price with twelve monthly payments", () => {
  expect(getSavingPercent(yearly, [monthly, yearly])).toBe(33);
});

test("claims no saving when the yearly offer costs more", () => {
  expect(getSavingPercent({ ...yearly, price: 99 }, [monthly])).toBe(0);
});

test("claims no saving without a monthly offer", () => {
  expect(getSavingPercent(yearly, [yearly])).toBe(0);
});

test("offers an eligible user the trial on the monthly plan only", () => {
  const offers = applyTrialEligibility([monthly, { ...yearly, trialDays: 7 }], true);

  expect(offers.map((offer) => offer.trialDays)).toEqual([7, null]);
});

test("removes the trial for an ineligible user", () => {
  expect(applyTrialEligibility([monthly], false)[0]?.trialDays).toBeNull();
});
