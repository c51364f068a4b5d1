import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { OfferList } from "@/components/billing/offer-list";
import { OffersPlaceholder } from "@/components/billing/offers-placeholder";
import { PaywallFooter } from "@/components/billing/paywall-footer";
import { PaywallPitch } from "@/components/billing/paywall-pitch";
import { PressableScale } from "@/components/ui/pressable-scale";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { Text } from "@/components/ui/text";
import { useCheckout } from "@/hooks/use-checkout";
import { useOffers } from "@/hooks/use-offers";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

export function Paywall() {
  const { t } = useTranslation("billing");
  const state = useOffers();
  const checkout = useCheckout();
  const [selectedOfferId, setSelectedOfferId] = useState<string>();

  const offers = state.status === "ready" ? state.offers : [];
  const selectedOffer = offers.find((offer) => offer.id === selectedOfferId) ?? offers[0];
  const isBusy = checkout.activity !== null;
  const canRestore = !isBusy && state.status !== "offline" && state.status !== "unavailable";

  return (
    <SheetScreen
      title={t("status.pro")}
      className="grow justify-between gap-4 pb-1"
      headerLeft={
        <PressableScale
          disabled={!canRestore}
          className="min-h-11 flex-row items-center gap-2 pr-3 pl-1"
          onPress={checkout.restore}
        >
          <Text className={cn("font-sans-semibold", !canRestore && "text-muted")}>
            {t("paywall.restore")}
          </Text>
          {checkout.activity === "restoring" && <ActivityIndicator color={colors.muted} />}
        </PressableScale>
      }
      footer={<PaywallFooter offer={selectedOffer} checkout={checkout} />}
    >
      <PaywallPitch />
      {state.status === "ready" ? (
        <OfferList
          offers={offers}
          selectedOffer={selectedOffer}
          disabled={isBusy}
          onSelect={(offer) => setSelectedOfferId(offer.id)}
        />
      ) : (
        <OffersPlaceholder state={state} />
      )}
    </SheetScreen>
  );
}
