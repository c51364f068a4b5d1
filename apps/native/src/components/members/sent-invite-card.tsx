import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconMail from "@tabler/icons-react-native/IconMail";
import IconSend from "@tabler/icons-react-native/IconSend";
import IconX from "@tabler/icons-react-native/IconX";
import { useTranslation } from "react-i18next";

import { RoleMenu } from "@/components/members/role-menu";
import { RoleRow } from "@/components/members/role-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-button";
import type { MenuItem } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-connection";
import { useSentInviteActions } from "@/hooks/use-sent-invite-actions";
import { CAN_SHARE_LINK, copyLink, shareLink } from "@/lib/link-actions";
import type { Invite } from "@/lib/members/invites";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";
import { countDaysUntil } from "@/utils/count-days-until";

export function SentInviteCard({ invite }: { invite: Invite }) {
  const { t } = useTranslation(["members", "film"]);
  const isOnline = useIsOnline();
  const { isBusy, resendInvite, revokeInvite } = useSentInviteActions(invite);
  const { email, role, url } = invite;
  const isExpired = invite.status === "expired";
  const disabled = !isOnline || isBusy;

  const shareItem: MenuItem = {
    id: "share",
    label: t("sent.share"),
    systemImage: "square.and.arrow.up",
    onSelect: () => shareLink(url),
  };
  const menuItems: MenuItem[] = [
    ...(CAN_SHARE_LINK && !isExpired ? [shareItem] : []),
    {
      id: "resend",
      label: t("sent.resend"),
      icon: IconSend,
      systemImage: "paperplane",
      disabled,
      onSelect: resendInvite,
    },
    {
      id: "revoke",
      label: t("sent.revoke"),
      icon: IconX,
      systemImage: "xmark",
      destructive: true,
      disabled,
      onSelect: revokeInvite,
    },
  ];
  const buttonProps = isExpired
    ? { label: t("sent.resend"), icon: IconSend, disabled, onPress: resendInvite }
    : { label: t("sent.copy"), icon: IconCopy, onPress: () => copyLink(url) };

  return (
    <Card divided className={cn("border-input mt-2 border-dashed", isBusy && "opacity-50")}>
      <RoleRow
        avatar={<IconCircle icon={IconMail} color={colors.muted} />}
        roleControl={
          <RoleMenu
            role={role}
            label={t("sent.manage", { email, role: t(`film:role.${role}`) })}
            items={menuItems}
          />
        }
      >
        <Text numberOfLines={3} className="font-sans-medium">
          {email}
        </Text>
        <Text variant="secondary" className={cn(isExpired && "text-destructive")}>
          {isExpired
            ? t("sent.expired")
            : t("sent.expiresIn", { count: countDaysUntil(invite.expiresAt) })}
        </Text>
      </RoleRow>
      <Button variant="ghost" size="sm" className="min-h-11" {...buttonProps} />
    </Card>
  );
}
