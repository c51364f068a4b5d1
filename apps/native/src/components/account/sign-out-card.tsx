import IconLogout from "@tabler/icons-react-native/IconLogout";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useSignOut } from "@/hooks/use-sign-out";
import { colors } from "@/lib/theme";

export function SignOutCard() {
  const { t } = useTranslation("account");
  const request = useMutation({ mutationFn: useSignOut() });

  return (
    <Card>
      <ListRow
        destructive
        title={t("signOut.action")}
        icon={IconLogout}
        disabled={request.isPending}
        trailing={request.isPending && <ActivityIndicator color={colors.muted} />}
        onPress={() => request.mutate()}
      />
    </Card>
  );
}
