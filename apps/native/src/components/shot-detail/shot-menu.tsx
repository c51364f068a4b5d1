import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useShotCommands } from "@/components/shot-list/use-shot-commands";
import { HeaderActions } from "@/components/ui/header-actions";
import { useGoBack } from "@/hooks/use-go-back";
import { usePermissions } from "@/hooks/use-project";
import type { Shot } from "@/lib/api/types";

export function ShotMenu({ shot, number }: { shot: Shot; number: string }) {
  const { t } = useTranslation("shots");
  const { canEdit } = usePermissions();
  const goBack = useGoBack();
  const commands = useShotCommands(shot, {
    onDuplicate: (shotId) => router.setParams({ shotId }),
    onDelete: goBack,
  });

  return (
    <HeaderActions menuLabel={t("action.menu", { number })} menuItems={canEdit ? commands : []} />
  );
}
