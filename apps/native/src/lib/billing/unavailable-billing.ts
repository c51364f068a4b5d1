import type { Billing } from "@/lib/billing/billing";

/** For a build without a store: the paywall says that purchases are unavailable. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: async ({ offerId }) => {
    throw new Error(`Cannot purchase offerId=${offerId}: this build has no store`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
