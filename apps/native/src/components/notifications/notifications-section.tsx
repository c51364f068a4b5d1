import IconBell from "@tabler/icons-react-native/IconBell";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import { useTranslation } from "react-i18next";

import { PermissionButton } from "@/components/notifications/permission-button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { usePushPermission } from "@/hooks/use-push-permission";

export function NotificationsSection() {
  const { t } = useTranslation("inbox");
  const { permission } = usePushPermission();

  if (!permission) return null;
  return (
    <Section title={t("push.section")}>
      <Card>
        <ListRow
          icon={permission === "granted" ? IconBell : IconBellOff}
          title={t("push.label")}
          value={t(`push.state.${permission}`)}
          trailing={<PermissionButton />}
        />
      </Card>
      <Text variant="caption" className="px-1">
        {t(`push.message.${permission}`)}
      </Text>
    </Section>
  );
}
