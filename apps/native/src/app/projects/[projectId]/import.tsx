import IconLock from "@tabler/icons-react-native/IconLock";
import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { ImportFlow } from "@/components/imports/import-flow";
import { EmptyState } from "@/components/ui/empty-state";
import { usePermissions } from "@/hooks/use-project";

export default function ImportScreen() {
  const { t } = useTranslation(["imports", "common"]);
  const { canEdit } = usePermissions();

  return (
    <>
      <Stack.Screen options={{ title: t("common:navigation.import") }} />
      {canEdit ? (
        <ImportFlow />
      ) : (
        <EmptyState icon={IconLock} title={t("readOnlyTitle")} message={t("readOnlyMessage")} />
      )}
    </>
  );
}
