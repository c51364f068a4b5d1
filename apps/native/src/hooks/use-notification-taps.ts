import { useNavigationContainerRef, useRouter, useSegments } from "expo-router";
import { atom, useAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { isSheet } from "@/components/navigation/screen-options";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { getThreadHref } from "@/lib/comments/thread-href";
import { type PushData, pushDataSchema } from "@/lib/push/push-data";
import { toast } from "@/lib/toast";

const SIGN_IN_SEGMENTS = new Set<string | undefined>(["sign-in", "verify-code", "display-name"]);

// An atom, because signing in remounts the component tree.
const pendingTapAtom = atom<PushData | null>(null);

/** Opens the thread of a tapped push at its comment. A tap made while signed out waits for the sign-in. */
export function useNotificationTaps(): void {
  const { t } = useTranslation("inbox");
  const { push } = useServices();
  const router = useRouter();
  const userId = useSession()?.user.id;
  const navigation = useNavigationContainerRef();
  const segments = useSegments();
  const [pendingTap, setPendingTap] = useAtom(pendingTapAtom);

  useEffect(
    () =>
      push.subscribeToTaps((data) => setPendingTap(pushDataSchema.safeParse(data).data ?? null)),
    [push, setPendingTap],
  );

  useEffect(() => {
    if (!pendingTap || !userId || SIGN_IN_SEGMENTS.has(segments[0])) return;
    const isRecipient = pendingTap.recipientId === userId;
    // iOS pushes a screen behind an open sheet. The dismissal changes `segments`, which reruns this.
    if (isRecipient && isSheet(navigation.getCurrentOptions() ?? {})) return router.dismiss();

    setPendingTap(null);
    if (isRecipient) router.navigate(getThreadHref(pendingTap));
    else toast.error(t("push.otherAccount"));
  }, [navigation, pendingTap, router, segments, setPendingTap, t, userId]);
}
