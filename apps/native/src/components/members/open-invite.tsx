import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InviteSlate } from "@/components/members/invite-slate";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useAcceptInvite } from "@/hooks/use-accept-invite";
import { useIsOnline } from "@/hooks/use-connection";
import { useInviteNavigation } from "@/hooks/use-invite-navigation";
import { useMemberErrorMessage } from "@/hooks/use-member-error-message";
import type { InvitePreview } from "@/lib/members/invites";

type OpenInviteProps = { token: string; preview: InvitePreview; onRefused: () => void };

/** A pending invite, seen by its addressee or by a signed-out visitor. */
export function OpenInvite({ token, preview, onRefused }: OpenInviteProps) {
  const { t } = useTranslation("members");
  const isOnline = useIsOnline();
  const { openProject, openSignIn } = useInviteNavigation(token);
  const acceptance = useAcceptInvite(token, openProject);
  const errorMessage = useMemberErrorMessage(acceptance.error);

  return (
    <View className="grow justify-center gap-6 pb-10">
      <Text variant="title" role="heading" className="text-center">
        {t("link.invitedBy", { name: preview.inviterName })}
      </Text>
      <InviteSlate title={preview.projectTitle} role={preview.role} />
      <View className="gap-3">
        {!isOnline && <Notice icon={IconCloudOff} message={t("received.offline")} />}
        {isOnline && errorMessage && <Notice variant="error" message={errorMessage} />}
        {preview.isAddressee ? (
          <Button
            label={t("link.join")}
            disabled={!isOnline}
            loading={acceptance.isPending}
            onPress={() => acceptance.mutate(undefined, { onError: () => onRefused() })}
          />
        ) : (
          <Button label={t("link.signIn")} onPress={openSignIn} />
        )}
        <Text variant="secondary" className="px-4 text-center">
          {preview.isAddressee
            ? t("link.freeNote")
            : t("link.signInNote", { email: preview.maskedEmail })}
        </Text>
      </View>
    </View>
  );
}
