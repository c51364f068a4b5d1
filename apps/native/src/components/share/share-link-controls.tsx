import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconLink from "@tabler/icons-react-native/IconLink";
import IconLinkOff from "@tabler/icons-react-native/IconLinkOff";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActiveLink } from "@/components/share/active-link";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Skeleton } from "@/components/ui/skeleton";
import { useIsOnline } from "@/hooks/use-connection";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useShareLink, useShareLinkMutation } from "@/hooks/use-share-link";
import { confirm } from "@/lib/confirm";
import { toast } from "@/lib/toast";

export function ShareLinkControls() {
  const { t } = useTranslation(["share", "common"]);
  const isOnline = useIsOnline();
  const shareLink = useShareLink();
  const mutation = useShareLinkMutation();
  const loadErrorMessage = useErrorMessage(shareLink.isLoadingError && shareLink.error);
  const mutationErrorMessage = useErrorMessage(mutation.error);
  const url = shareLink.data?.url;

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t("revokeTitle"),
      message: t("revokeMessage"),
      confirmLabel: t("revoke"),
      destructive: true,
    });
    if (isConfirmed) mutation.mutate("revoke", { onSuccess: () => toast.success(t("revoked")) });
  }

  if (isOnline && shareLink.isPending) return <Skeleton className="h-13 rounded-xl" />;
  if (isOnline && loadErrorMessage) {
    return (
      <Notice
        variant="error"
        message={loadErrorMessage}
        action={
          <Button
            size="sm"
            variant="ghost"
            label={t("common:retry")}
            onPress={() => shareLink.refetch()}
          />
        }
      />
    );
  }

  return (
    <View className="gap-3">
      {!isOnline && <Notice icon={IconCloudOff} message={t("offline")} />}
      {mutationErrorMessage && <Notice variant="error" message={mutationErrorMessage} />}
      {url ? (
        <>
          <ActiveLink url={url} />
          <Card>
            <ListRow
              destructive={isOnline}
              icon={IconLinkOff}
              title={t("revoke")}
              disabled={!isOnline || mutation.isPending}
              onPress={() => void revokeLink()}
            />
          </Card>
        </>
      ) : (
        <Button
          icon={IconLink}
          label={t("create")}
          disabled={!isOnline}
          loading={mutation.isPending}
          onPress={() => mutation.mutate("create")}
        />
      )}
    </View>
  );
}
