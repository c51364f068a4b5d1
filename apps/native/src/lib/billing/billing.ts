export interface Offer {
  id: string;
  period: "month" | "year";
  /** In major units of `currency`: 4.99, not 499. */
  price: number;
  /** ISO 4217 code. */
  currency: string;
  /** Null when the offer has no trial, or this store account has used it. */
  trialDays: number | null;
}

export interface PurchaseRequest {
  offerId: string;
  /** The signed-in user's id. The store signs it into the receipt and its notifications. */
  accountId: string;
  withTrial: boolean;
}

export interface StorePurchase {
  /** Opaque to the app; only the server's verifier reads it. */
  receipt: string;
  accountId: string | null;
}

export type PurchaseResult =
  | { status: "purchased"; purchase: StorePurchase }
  | { status: "cancelled" | "declined" | "pending" };

/** An app store. It grants nothing: the server decides the tier from the receipts. */
export interface Billing {
  /** Resolves to an empty list when this build cannot sell. Rejects when the store fails. */
  getOffers(): Promise<Offer[]>;
  purchase(request: PurchaseRequest): Promise<PurchaseResult>;
  /** Refreshes the store account's active subscription, and may prompt for the store's sign-in. */
  restore(): Promise<StorePurchase | null>;
  /** Reads the store account's active subscription without a prompt. */
  getEntitlement(): Promise<StorePurchase | null>;
}
