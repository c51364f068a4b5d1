import { useQuery } from "@tanstack/react-query";

import { useServerEvent } from "@/hooks/use-server-event";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { resubmitReceipt } from "@/lib/billing/checkout";
import {
  entitlementQuery,
  getRefetchInterval,
  refreshEntitlement,
} from "@/lib/billing/entitlement";

/** Keeps the signed-in account's entitlement current. Mounted once, at the root. */
export function EntitlementSync(): null {
  const { billing } = useServices();
  const userId = useSession()?.user.id ?? "";

  useQuery({ ...entitlementQuery, refetchInterval: ({ state }) => getRefetchInterval(state.data) });
  useServerEvent("entitlement:change", () => void refreshEntitlement());
  // As a query, this runs at start, on reconnect and on foreground, and retries.
  useQuery({
    queryKey: ["receipt-resubmission", userId],
    queryFn: () => resubmitReceipt(billing, userId),
    retry: 3,
  });

  return null;
}
