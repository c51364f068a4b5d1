import { useQuery } from "@tanstack/react-query";
import { useIsFocused, useLocalSearchParams, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useGoBack } from "@/hooks/use-go-back";
import { entitlementQuery } from "@/lib/billing/entitlement";
import { toast } from "@/lib/toast";
import { haptics } from "@/utils/haptics";

/** Leaves the paywall once the server reports Pro, whichever device bought it. */
export function useCloseWhenPro(): void {
  const { t } = useTranslation("billing");
  const { next } = useLocalSearchParams<{ next?: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const query = useQuery({ ...entitlementQuery, refetchOnMount: "always" });
  // A cached tier does not count: it may have lapsed, which is why the paywall opened.
  const isPro = query.isFetchedAfterMount && query.isSuccess && query.data.tier === "pro";

  const closePaywall = useEffectEvent(() => {
    haptics.success();
    toast.success(t("paywall.success"));
    if (next === "new-project") router.replace("/new-project");
    else goBack();
  });

  useEffect(() => {
    if (isPro && isFocused) closePaywall();
  }, [isPro, isFocused]);
}
