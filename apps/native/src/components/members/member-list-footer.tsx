import IconLogout from "@tabler/icons-react-native/IconLogout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ClientLinkRow } from "@/components/share/client-link-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-connection";
import { useLeaveProject } from "@/hooks/use-leave-project";
import { usePermissions } from "@/hooks/use-project";

type MemberListFooterProps = {
  isOwnerAlone: boolean;
  /** Set when the pending invites failed to load. */
  onRetryInvites?: () => void;
};

export function MemberListFooter({ isOwnerAlone, onRetryInvites }: MemberListFooterProps) {
  const { t } = useTranslation(["members", "common"]);
  const { isOwner, canEdit } = usePermissions();
  const isOnline = useIsOnline();
  const { leaveProject, isLeaving } = useLeaveProject();

  return (
    <View className="gap-5 pt-5">
      {isOwnerAlone && (
        <Text variant="secondary" className="-mt-2.5 px-1">
          {t("solo")}
        </Text>
      )}
      {onRetryInvites && isOnline && (
        <Notice
          message={t("sent.loadFailed")}
          action={
            <Button
              label={t("common:retry")}
              variant="ghost"
              size="sm"
              onPress={() => onRetryInvites()}
            />
          }
        />
      )}
      {canEdit && (
        <Section title={t("clients")}>
          <Card>
            <ClientLinkRow />
          </Card>
        </Section>
      )}
      {!isOwner && (
        <Card>
          <ListRow
            destructive
            title={t("leave.action")}
            icon={IconLogout}
            disabled={!isOnline || isLeaving}
            onPress={() => void leaveProject()}
          />
        </Card>
      )}
    </View>
  );
}
