import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import type { Offer } from "@/lib/billing/billing";
import { buyOffer, type CheckoutOutcome, restorePurchase } from "@/lib/billing/checkout";

export type Checkout = {
  buy: (offer: Offer) => void;
  restore: () => void;
  activity: "buying" | "restoring" | null;
  outcome: CheckoutOutcome | undefined;
};

export function useCheckout(): Checkout {
  const { billing } = useServices();
  const accountId = useSession()?.user.id ?? "";
  const { mutate, variables, data, isPending, isError } = useMutation({
    mutationFn: (offer: Offer | null) =>
      offer
        ? buyOffer(billing, { offerId: offer.id, accountId, withTrial: offer.trialDays !== null })
        : restorePurchase(billing),
  });
  const activity = variables ? "buying" : "restoring";

  return {
    buy: (offer) => mutate(offer),
    restore: () => mutate(null),
    activity: isPending ? activity : null,
    outcome: isError ? "storeFailed" : data,
  };
}
