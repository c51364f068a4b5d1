import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useProjectId } from "@/hooks/use-project";
import { useSendInvite } from "@/hooks/use-send-invite";
import { api, unwrapResponse } from "@/lib/api/client";
import { confirm } from "@/lib/confirm";
import { type Invite, refreshInvites } from "@/lib/members/invites";
import { showMemberError } from "@/lib/members/member-error-message";
import { toast } from "@/lib/toast";

type SentInviteActions = {
  isBusy: boolean;
  resendInvite: () => void;
  revokeInvite: () => Promise<void>;
};

export function useSentInviteActions({ id, email, role }: Invite): SentInviteActions {
  const { t } = useTranslation("members");
  const params = { path: { projectId: useProjectId(), inviteId: id } };
  const sending = useSendInvite();
  const revocation = useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE("/projects/{projectId}/invites/{inviteId}", { params })),
    onError: showMemberError,
    onSettled: () => refreshInvites(),
  });

  function resendInvite() {
    sending.mutate(
      { email, role },
      { onSuccess: () => toast.success(t("sent.resent")), onError: showMemberError },
    );
  }

  async function revokeInvite() {
    const isConfirmed = await confirm({
      title: t("sent.revokeTitle"),
      message: t("sent.revokeMessage", { email }),
      confirmLabel: t("sent.revokeConfirm"),
      destructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return { isBusy: sending.isPending || revocation.isPending, resendInvite, revokeInvite };
}
