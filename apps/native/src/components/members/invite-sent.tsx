import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconMailCheck from "@tabler/icons-react-native/IconMailCheck";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-button";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { Text } from "@/components/ui/text";
import { CAN_SHARE_LINK, copyLink, shareLink } from "@/lib/link-actions";
import type { Invite } from "@/lib/members/invites";

type InviteSentProps = { invite: Invite; onInviteAnother: () => void };

export function InviteSent({ invite: { email, url }, onInviteAnother }: InviteSentProps) {
  const { t } = useTranslation("members");

  return (
    <SheetScreen
      title={t("form.sentTitle")}
      footer={
        <>
          {CAN_SHARE_LINK && (
            <Button label={t("sent.share")} icon={IconShare2} onPress={() => shareLink(url)} />
          )}
          <Button
            label={t("sent.copy")}
            icon={IconCopy}
            variant={CAN_SHARE_LINK ? "secondary" : "primary"}
            onPress={() => copyLink(url)}
          />
          <Button label={t("form.inviteAnother")} variant="ghost" onPress={onInviteAnother} />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <IconCircle icon={IconMailCheck} variant="tint" />
        <Text className="min-w-0 flex-1">{t("form.sentMessage", { email })}</Text>
      </View>
      <Card className="px-3.5 py-3">
        <Text selectable variant="mono" className="text-muted">
          {url}
        </Text>
      </Card>
    </SheetScreen>
  );
}
