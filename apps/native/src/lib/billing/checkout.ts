import { ApiError } from "@/lib/api/client";
import type { Billing, PurchaseRequest, StorePurchase } from "@/lib/billing/billing";
import { submitReceipt } from "@/lib/billing/entitlement";

export type CheckoutOutcome =
  | "success"
  | "cancelled"
  | "declined"
  | "pending"
  | "nothingToRestore"
  | "otherAccount"
  | "rejected"
  | "unconfirmed"
  | "inactive"
  | "storeFailed";

export async function buyOffer(
  billing: Billing,
  request: PurchaseRequest,
): Promise<CheckoutOutcome> {
  const result = await billing.purchase(request);
  return result.status === "purchased" ? confirmPurchase(result.purchase) : result.status;
}

export async function restorePurchase(billing: Billing): Promise<CheckoutOutcome> {
  const purchase = await billing.restore();
  return purchase ? confirmPurchase(purchase) : "nothingToRestore";
}

/**
 * Submits the store's current receipt, which covers a payment that the server never heard of.
 * The store is the durable record, so this also works when the app died before `purchase` resolved.
 * Resolves to whether there was a receipt of `userId`.
 */
export async function resubmitReceipt(billing: Billing, userId: string): Promise<boolean> {
  const purchase = await billing.getEntitlement();
  if (purchase?.accountId !== userId) return false;
  await submitReceipt(purchase.receipt);
  return true;
}

async function confirmPurchase({ receipt }: StorePurchase): Promise<CheckoutOutcome> {
  try {
    const { tier } = await submitReceipt(receipt);
    return tier === "pro" ? "success" : "inactive";
  } catch (error) {
    const code = error instanceof ApiError ? error.code : null;
    if (code === "purchase_owned_by_other_account") return "otherAccount";
    return code === "receipt_invalid" ? "rejected" : "unconfirmed";
  }
}
