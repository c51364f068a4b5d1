import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RadioCard } from "@/components/ui/radio-card";
import { Text } from "@/components/ui/text";
import type { Offer } from "@/lib/billing/billing";
import { formatPrice, getMonthlyPrice, getSavingPercent } from "@/lib/billing/offers";
import { cn } from "@/utils/cn";

type OfferListProps = {
  offers: Offer[];
  selectedOffer: Offer | undefined;
  disabled: boolean;
  onSelect: (offer: Offer) => void;
};

export function OfferList({ offers, selectedOffer, disabled, onSelect }: OfferListProps) {
  const { t, i18n } = useTranslation("billing");

  function describeOffer(offer: Offer): string {
    if (offer.trialDays) return t("paywall.trial", { days: offer.trialDays });
    if (offer.period === "month") return t("paywall.cancelAnytime");
    const price = formatPrice({ ...offer, price: getMonthlyPrice(offer) }, i18n.language);
    const percent = getSavingPercent(offer, offers);
    return percent ? t("paywall.saving", { price, percent }) : t("paywall.monthlyPrice", { price });
  }

  return (
    <View role="radiogroup" aria-label={t("paywall.plans")} className="gap-2.5">
      {offers.map((offer) => (
        <RadioCard
          key={offer.id}
          selected={offer === selectedOffer}
          disabled={disabled}
          onSelect={() => onSelect(offer)}
        >
          <View className="flex-1">
            <Text variant="input" className="font-sans-semibold">
              {t(`paywall.plan.${offer.period}`)}
            </Text>
            <Text variant="secondary" className={cn(offer.trialDays !== null && "text-primary")}>
              {describeOffer(offer)}
            </Text>
          </View>
          <View className="items-end">
            <Text variant="input" className="font-mono-semibold">
              {formatPrice(offer, i18n.language)}
            </Text>
            <Text variant="caption">{t(`paywall.perPeriod.${offer.period}`)}</Text>
          </View>
        </RadioCard>
      ))}
    </View>
  );
}
