import IconX from "@tabler/icons-react-native/IconX";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ClosedInvite } from "@/components/members/closed-invite";
import { OpenInvite } from "@/components/members/open-invite";
import { ErrorState } from "@/components/ui/error-state";
import { IconButton } from "@/components/ui/icon-button";
import { Logo } from "@/components/ui/logo";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useGoBack } from "@/hooks/use-go-back";
import { useSession } from "@/hooks/use-session";
import { ApiError } from "@/lib/api/client";
import { getInviteState } from "@/lib/members/invite-state";
import { getInvitePreviewQuery } from "@/lib/members/invites";

export function InviteLinkScreen({ token }: { token: string }) {
  const { t } = useTranslation("common");
  const goBack = useGoBack();

  return (
    <ScrollScreen edges={["top", "bottom"]} maxWidth={460}>
      <View className="flex-row items-center justify-between pt-2">
        <Logo />
        <IconButton icon={IconX} label={t("close")} className="-mr-1" onPress={goBack} />
      </View>
      <InviteContent token={token} />
    </ScrollScreen>
  );
}

function InviteContent({ token }: { token: string }) {
  const { t } = useTranslation("members");
  const session = useSession();
  const {
    data: preview,
    error,
    refetch,
  } = useQuery(getInvitePreviewQuery(token, session?.user.id));

  if (error instanceof ApiError && error.status === 404) {
    return <ClosedInvite token={token} state="unknown" />;
  }
  if (preview) {
    const state = getInviteState(preview, session !== null);
    return state === "open" || state === "signedOut" ? (
      <OpenInvite token={token} preview={preview} onRefused={refetch} />
    ) : (
      <ClosedInvite token={token} state={state} preview={preview} />
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("link.loading")}
      className="grow justify-center gap-5"
    >
      <Skeleton className="h-64 rounded-[20px]" />
      <Skeleton className="h-13 rounded-xl" />
    </View>
  );
}
