import { Paywall } from "@/components/billing/paywall";

export default function PaywallScreen() {
  return <Paywall />;
}
