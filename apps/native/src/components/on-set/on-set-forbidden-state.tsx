import IconLock from "@tabler/icons-react-native/IconLock";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useGoBack } from "@/hooks/use-go-back";

export function OnSetForbiddenState() {
  const { t } = useTranslation("onSet");
  const goBack = useGoBack();

  return (
    <EmptyState
      icon={IconLock}
      title={t("forbidden.title")}
      message={t("forbidden.message")}
      action={<Button variant="secondary" label={t("close")} onPress={goBack} />}
    />
  );
}
