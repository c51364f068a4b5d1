import IconListNumbers from "@tabler/icons-react-native/IconListNumbers";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconLockOpen from "@tabler/icons-react-native/IconLockOpen";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { confirm } from "@/lib/confirm";
import { toast } from "@/lib/toast";

export function NumberingActions({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation("shots");
  const { canEdit } = usePermissions();
  const { setShotNumbers } = useProjectActions();

  async function confirmAction(action: "renumber" | "unlock"): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`numbers.${action}Title`),
      message: t(`numbers.${action}Message`),
      confirmLabel: t(`numbers.${action}`),
      destructive: true,
    });
    if (!isConfirmed) return;

    setShotNumbers(action);
    // Renumbering changes nothing that this sheet shows.
    if (action === "renumber") toast.success(t("numbers.renumberedNotice"));
  }

  if (!canEdit) return <Notice message={t("numbers.readOnly")} />;
  if (!isLocked)
    return (
      <Button icon={IconLock} label={t("numbers.lock")} onPress={() => setShotNumbers("lock")} />
    );
  return (
    <>
      <Button
        variant="secondary"
        icon={IconListNumbers}
        label={t("numbers.renumber")}
        onPress={() => void confirmAction("renumber")}
      />
      <Button
        variant="secondary"
        icon={IconLockOpen}
        label={t("numbers.unlock")}
        onPress={() => void confirmAction("unlock")}
      />
    </>
  );
}
