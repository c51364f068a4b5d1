import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { api, unwrapResponse } from "@/lib/api/client";
import { confirm } from "@/lib/confirm";
import { signOut } from "@/lib/session";
import { toast } from "@/lib/toast";

/** The mutation lists the owned projects in a confirmation, then deletes the account. */
export function useDeleteAccount() {
  const { t } = useTranslation("account");

  return useMutation({
    mutationFn: async () => {
      // The cached list can miss a project that another device has just created.
      const projects = await unwrapResponse(api.GET("/projects"));
      const titleLines = projects
        .filter(({ role }) => role === "owner")
        .map(({ title }) => `• ${title}`);
      const projectLines = titleLines.length
        ? [t("delete.confirmProjects"), ...titleLines, ""]
        : [];

      const isConfirmed = await confirm({
        title: t("delete.confirmTitle"),
        message: [...projectLines, t("delete.confirmMessage")].join("\n"),
        confirmLabel: t("delete.action"),
        destructive: true,
      });
      if (!isConfirmed) return;

      await unwrapResponse(api.DELETE("/me"));
      toast.success(t("delete.done"));
      await signOut();
    },
  });
}
