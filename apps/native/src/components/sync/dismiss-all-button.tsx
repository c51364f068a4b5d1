import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { confirm } from "@/lib/confirm";
import { getAccountData } from "@/lib/sync/account-data";
import { rejectionsAtom } from "@/lib/sync/queue-atoms";

export function DismissAllButton() {
  const { t } = useTranslation("sync");
  const rejections = useAtomValue(rejectionsAtom);
  if (rejections.length < 2) return null;

  async function dismissAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("unsynced.dismissAllTitle"),
      message: t("unsynced.dismissAllMessage"),
      confirmLabel: t("unsynced.dismissAll"),
      destructive: true,
    });
    if (!isConfirmed) return;
    for (const { id } of rejections) getAccountData()?.engine.dismissRejection(id);
  }

  return <Button size="sm" variant="ghost" label={t("unsynced.dismissAll")} onPress={dismissAll} />;
}
