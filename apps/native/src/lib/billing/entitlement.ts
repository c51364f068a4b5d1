import { queryOptions } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { queryClient } from "@/lib/query-client";

export type Entitlement = Schemas["Entitlement"];

const MIN_REFETCH_INTERVAL_MS = 30_000;
const MAX_REFETCH_INTERVAL_MS = 86_400_000;

/** Expiry sends no event, so an open app asks again when the period ends. */
export function getRefetchInterval(entitlement: Entitlement | undefined): number | false {
  if (entitlement?.tier !== "pro" || !entitlement.expiresAt) return false;
  const remainingMs = Date.parse(entitlement.expiresAt) - Date.now();
  return Math.min(Math.max(remainingMs, MIN_REFETCH_INTERVAL_MS), MAX_REFETCH_INTERVAL_MS);
}

/** Returns the key of the text that says what happens at `expiresAt`. */
export function getPeriodEndKey({ status, willRenew }: Entitlement) {
  if (status === "trial") return willRenew ? "subscription.trialRenews" : "subscription.trialEnds";
  return willRenew ? "subscription.renews" : "subscription.ends";
}

export const entitlementQuery = queryOptions({
  queryKey: ["entitlement"],
  queryFn: () => unwrapResponse(api.GET("/entitlement")),
  meta: { persist: true },
});

export function refreshEntitlement(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: entitlementQuery.queryKey });
}

export async function submitReceipt(receipt: string): Promise<Entitlement> {
  const entitlement = await unwrapResponse(api.POST("/purchases", { body: { receipt } }));
  await refreshEntitlement();
  return entitlement;
}
