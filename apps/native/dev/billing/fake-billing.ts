import { getDefaultStore } from "jotai";

import type { Billing, Offer, StorePurchase } from "@/lib/billing/billing";
import { confirm } from "@/lib/confirm";

import { callStore } from "./store-client";
import { storeModeAtom } from "./store-settings";

type PurchaseResponse = { purchase: StorePurchase | null };

const getMode = () => getDefaultStore().get(storeModeAtom);

async function getActivePurchase(): Promise<StorePurchase | null> {
  return (await callStore<PurchaseResponse>("purchase")).purchase;
}

export const fakeBilling: Billing = {
  async getOffers() {
    if (getMode() === "fail") throw new Error("The fake store is in mode=fail");
    return getMode() === "unavailable" ? [] : callStore<Offer[]>("offers");
  },

  async purchase(request) {
    const isConfirmed = await confirm({
      title: "Test store",
      message: `Subscribe to the ${request.offerId} plan? No money moves.`,
      confirmLabel: "Pay",
    });
    if (!isConfirmed) return { status: "cancelled" };
    if (getMode() === "decline") return { status: "declined" };

    const isPending = getMode() === "pending";
    const { purchase } = await callStore<PurchaseResponse>("purchase", { ...request, isPending });
    return purchase ? { status: "purchased", purchase } : { status: "pending" };
  },

  restore: getActivePurchase,
  getEntitlement: getActivePurchase,
};
