import IconX from "@tabler/icons-react-native/IconX";
import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAcceptInvite } from "@/hooks/use-accept-invite";
import { useIsOnline } from "@/hooks/use-connection";
import { api, unwrapResponse } from "@/lib/api/client";
import { confirm } from "@/lib/confirm";
import { type ReceivedInvite, refreshInvites } from "@/lib/members/invites";
import { showMemberError } from "@/lib/members/member-error-message";

export function ReceivedInviteCard({ invite }: { invite: ReceivedInvite }) {
  const { t } = useTranslation(["members", "film"]);
  const router = useRouter();
  const isOnline = useIsOnline();
  const { token, projectTitle: title, inviterName: name, role } = invite;
  const acceptance = useAcceptInvite(token, (projectId) =>
    router.push(`/projects/${projectId}/shot-list`),
  );
  const refusal = useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST("/invites/{token}/decline", { params: { path: { token } } })),
    onError: showMemberError,
    onSettled: () => refreshInvites(),
  });
  const disabled = !isOnline || refusal.isPending;

  async function declineInvite() {
    const isConfirmed = await confirm({
      title: t("received.declineTitle"),
      message: t("received.declineMessage", { title }),
      confirmLabel: t("received.decline"),
      destructive: true,
    });
    if (isConfirmed) refusal.mutate();
  }

  return (
    <Card className="border-primary/40 bg-primary-subtle flex-row items-center gap-1 py-3 pr-2 pl-3.5">
      <View className="flex-1 pr-2">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {isOnline
            ? `${t(`film:role.${role}`)} · ${t("received.from", { name })}`
            : t("received.offline")}
        </Text>
      </View>
      <Button
        label={t("received.join")}
        aria-label={t("received.joinProject", { title })}
        size="sm"
        disabled={disabled}
        loading={acceptance.isPending}
        onPress={() => acceptance.mutate(undefined, { onError: showMemberError })}
      />
      <IconButton
        icon={IconX}
        label={t("received.declineProject", { title })}
        disabled={disabled}
        onPress={() => void declineInvite()}
      />
    </Card>
  );
}
