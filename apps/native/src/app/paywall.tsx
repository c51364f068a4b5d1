import { Paywall } from "@/components/billing/paywall";
import { PurchaseSuccess } from "@/components/billing/purchase-success";
import { useConfirmedPro } from "@/hooks/use-confirmed-pro";

export default function PaywallScreen() {
  const entitlement = useConfirmedPro();
  return entitlement ? <PurchaseSuccess entitlement={entitlement} /> : <Paywall />;
}
