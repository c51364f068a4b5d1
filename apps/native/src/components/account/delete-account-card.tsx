import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-connection";
import { useDeleteAccount } from "@/hooks/use-delete-account";
import { useErrorMessage } from "@/hooks/use-error-message";
import { colors } from "@/lib/theme";

export function DeleteAccountCard() {
  const { t } = useTranslation("account");
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const errorMessage = useErrorMessage(deletion.error);

  return (
    <View className="gap-2">
      <Card>
        <ListRow
          destructive
          title={t("delete.action")}
          icon={IconTrash}
          disabled={!isOnline || deletion.isPending}
          trailing={deletion.isPending && <ActivityIndicator color={colors.muted} />}
          onPress={() => deletion.mutate()}
        />
      </Card>
      {errorMessage && <Notice variant="error" message={errorMessage} />}
      <Text variant="secondary" className="px-1">
        {t("delete.hint")}
      </Text>
    </View>
  );
}
