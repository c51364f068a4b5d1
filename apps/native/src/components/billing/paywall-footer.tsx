import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LegalLinks } from "@/components/billing/legal-links";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { Checkout } from "@/hooks/use-checkout";
import type { Offer } from "@/lib/billing/billing";
import type { CheckoutOutcome } from "@/lib/billing/checkout";
import { formatPrice } from "@/lib/billing/offers";

const NEUTRAL_OUTCOMES = new Set<CheckoutOutcome>([
  "cancelled",
  "pending",
  "nothingToRestore",
  "unconfirmed",
]);

type PaywallFooterProps = { offer: Offer | undefined; checkout: Checkout };

export function PaywallFooter({ offer, checkout }: PaywallFooterProps) {
  const { t } = useTranslation("billing");
  const { outcome } = checkout;

  return (
    <View className="-mb-2 gap-2">
      {outcome && outcome !== "success" && (
        <Notice
          message={t(`outcome.${outcome}`)}
          variant={NEUTRAL_OUTCOMES.has(outcome) ? "info" : "error"}
        />
      )}
      {offer && <PurchaseButton offer={offer} checkout={checkout} />}
      <LegalLinks />
    </View>
  );
}

function PurchaseButton({ offer, checkout }: { offer: Offer; checkout: Checkout }) {
  const { t, i18n } = useTranslation(["billing", "common"]);
  const { period, trialDays } = offer;
  const price = formatPrice(offer, i18n.language);

  // The user has paid, so the only action left is to send the receipt again.
  if (checkout.outcome === "unconfirmed") {
    return <Button label={t("common:retry")} onPress={checkout.restore} />;
  }
  return (
    <>
      <Button
        label={
          trialDays
            ? t("paywall.startTrial", { days: trialDays })
            : t(`paywall.subscribe.${period}`, { price })
        }
        loading={checkout.activity === "buying"}
        disabled={checkout.activity === "restoring" || checkout.outcome === "pending"}
        onPress={() => checkout.buy(offer)}
      />
      <Text variant="caption" className="text-center">
        {t(trialDays ? "paywall.trialTerms" : `paywall.renewalTerms.${period}`, { price })}
      </Text>
    </>
  );
}
