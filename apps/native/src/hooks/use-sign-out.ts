import { useTranslation } from "react-i18next";

import { usePendingCount } from "@/hooks/use-connection";
import { confirm } from "@/lib/confirm";
import { signOut } from "@/lib/session";

/** Returns a function that signs out, asking first if edits are pending. It resolves to whether it did. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation("account");
  const pendingCount = usePendingCount();

  return async () => {
    const isConfirmed =
      pendingCount === 0 ||
      (await confirm({
        title: t("signOut.pendingTitle"),
        message: t("signOut.pendingMessage", { count: pendingCount }),
        confirmLabel: t("signOut.action"),
        destructive: true,
      }));
    if (isConfirmed) await signOut();
    return isConfirmed;
  };
}
