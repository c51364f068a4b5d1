import { useQuery } from "@tanstack/react-query";

import { useIsOnline } from "@/hooks/use-connection";
import { useServices } from "@/hooks/use-services";
import type { Offer } from "@/lib/billing/billing";
import { entitlementQuery } from "@/lib/billing/entitlement";
import { applyTrialEligibility } from "@/lib/billing/offers";

export type OffersState =
  | { status: "ready"; offers: [Offer, ...Offer[]] }
  | { status: "loading" | "offline" | "unavailable" }
  | { status: "failed"; retry: () => void };

export function useOffers(): OffersState {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const entitlement = useQuery(entitlementQuery);
  const offers = useQuery({
    queryKey: ["offers"],
    queryFn: () => billing.getOffers(),
    gcTime: 0,
    retry: false,
  });

  function retry() {
    void offers.refetch();
    void entitlement.refetch();
  }

  if (!isOnline) return { status: "offline" };
  if (offers.data && entitlement.data) {
    const [first, ...rest] = applyTrialEligibility(offers.data, entitlement.data.isTrialEligible);
    return first ? { status: "ready", offers: [first, ...rest] } : { status: "unavailable" };
  }
  if (offers.isError || entitlement.isError) return { status: "failed", retry };
  return { status: "loading" };
}
