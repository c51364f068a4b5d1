import IconLogout from "@tabler/icons-react-native/IconLogout";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { usePendingCount } from "@/hooks/use-connection";
import { confirm } from "@/lib/confirm";
import { signOut } from "@/lib/session";
import { colors } from "@/lib/theme";

export function SignOutCard() {
  const { t } = useTranslation("account");
  const pendingCount = usePendingCount();
  const request = useMutation({ mutationFn: () => signOut() });

  async function confirmSignOut() {
    const isConfirmed =
      pendingCount === 0 ||
      (await confirm({
        title: t("signOut.pendingTitle"),
        message: t("signOut.pendingMessage", { count: pendingCount }),
        confirmLabel: t("signOut.action"),
        destructive: true,
      }));
    if (isConfirmed) request.mutate();
  }

  return (
    <Card>
      <ListRow
        destructive
        title={t("signOut.action")}
        icon={IconLogout}
        disabled={request.isPending}
        trailing={request.isPending && <ActivityIndicator color={colors.muted} />}
        onPress={confirmSignOut}
      />
    </Card>
  );
}
