import { QueryClientProvider } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";

import { useSession } from "@/hooks/use-session";
import { i18n } from "@/lib/i18n";
import { queryClient } from "@/lib/query-client";
import { expiredUserIdAtom, reloadSession } from "@/lib/session-state";
import { accountDataAtom, getAccountData } from "@/lib/sync/account-data";
import { monitorConnection } from "@/lib/sync/connection-monitor";
import { connectRealtime } from "@/lib/sync/realtime";
import { watchOtherTabs } from "@/lib/sync/tabs";
import { toast } from "@/lib/toast";

function adoptOtherTabChanges(): void {
  reloadSession();
  void getAccountData()?.reload();
}

/** Runs the socket and the queues while an account is signed in. */
export function DataProvider({ children }: { children: ReactNode }) {
  const account = useAtomValue(accountDataAtom);
  const token = useSession()?.token;
  const expiredUserId = useAtomValue(expiredUserIdAtom);

  useEffect(() => monitorConnection(), []);
  useEffect(() => watchOtherTabs(adoptOtherTabChanges), []);

  useEffect(() => {
    if (!account || !token) return;
    void account.refresh();
    return connectRealtime(account, token);
  }, [account, token]);

  useEffect(() => {
    if (expiredUserId) toast.error(i18n.t("sessionExpired", { ns: "errors" }));
  }, [expiredUserId]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
