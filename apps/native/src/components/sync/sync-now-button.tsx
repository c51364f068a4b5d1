import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { getIsOnline } from "@/lib/connection-state";
import { getAccountData } from "@/lib/sync/account-data";
import { toast } from "@/lib/toast";

export function SyncNowButton() {
  const { t } = useTranslation("sync");
  const sync = useMutation({
    mutationFn: async () => getAccountData()?.refresh(),
    onSuccess: () => {
      if (!getIsOnline()) toast.error(t("unsynced.stillOffline"));
    },
  });

  return (
    <Button
      size="sm"
      variant="ghost"
      icon={IconRefresh}
      label={t("unsynced.syncNow")}
      loading={sync.isPending}
      onPress={() => sync.mutate()}
    />
  );
}
