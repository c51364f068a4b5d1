import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { type Entitlement, entitlementQuery } from "@/lib/billing/entitlement";

/** Returns the entitlement once the server reports Pro after mount, whichever device bought it. */
export function useConfirmedPro(): Entitlement | null {
  const query = useQuery({ ...entitlementQuery, refetchOnMount: "always" });
  // A cached tier does not count: it may have lapsed, which is why the paywall opened.
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (!isConfirmed && query.isFetchedAfterMount && query.isSuccess) setIsConfirmed(true);

  return isConfirmed && query.data?.tier === "pro" ? query.data : null;
}
