import type { Offer } from "@/lib/billing/billing";

const MONTHS_PER_YEAR = 12;

export function formatPrice(
  { price, currency }: Pick<Offer, "price" | "currency">,
  locale: string,
): string {
  return new Intl.NumberFormat(locale, { style: "currency", currency }).format(price);
}

export function getMonthlyPrice(offer: Offer): number {
  return offer.period === "year" ? offer.price / MONTHS_PER_YEAR : offer.price;
}

/** The saving of `offer` against the monthly offer, rounded down so that it is never overstated. */
export function getSavingPercent(offer: Offer, offers: Offer[]): number {
  const monthlyOffer = offers.find(({ period }) => period === "month");
  if (!monthlyOffer) return 0;
  const percent = 100 - (100 * getMonthlyPrice(offer)) / monthlyOffer.price;
  return Math.max(Math.floor(percent), 0);
}

/** The store judges eligibility by store account, the server by user; a trial needs both. */
export function applyTrialEligibility(offers: Offer[], isTrialEligible: boolean): Offer[] {
  return offers.map((offer) =>
    isTrialEligible && offer.period === "month" ? offer : { ...offer, trialDays: null },
  );
}
