import { confirm } from "@/lib/confirm";
import { i18n } from "@/lib/i18n";

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t("unsynced.discardTitle", { ns: "sync" }),
    message: i18n.t("unsynced.discardMessage", { ns: "sync" }),
    confirmLabel: i18n.t("unsynced.discard", { ns: "sync" }),
    destructive: true,
  });
}
