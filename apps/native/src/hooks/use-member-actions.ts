import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useProjectId } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { api, unwrapResponse } from "@/lib/api/client";
import type { Membership, Role } from "@/lib/api/types";
import { confirm } from "@/lib/confirm";
import type { AssignableRole } from "@/lib/members/invites";
import { showMemberError } from "@/lib/members/member-error-message";
import { getMemberName } from "@/lib/members/member-name";

type MemberActions = {
  /** The member's role, or the role that is being saved. */
  role: Role;
  isRemoving: boolean;
  changeRole: (role: AssignableRole) => void;
  removeMember: () => Promise<void>;
};

export function useMemberActions(member: Membership): MemberActions {
  const { t } = useTranslation("members");
  const { refresh } = useProjectActions();
  const params = { path: { projectId: useProjectId(), membershipId: member.id } };
  const callbacks = {
    onSuccess: () => refresh(),
    onError: showMemberError,
  };
  const roleChange = useMutation({
    mutationFn: (role: AssignableRole) =>
      unwrapResponse(
        api.PATCH("/projects/{projectId}/members/{membershipId}", { params, body: { role } }),
      ),
    scope: { id: member.id },
    ...callbacks,
  });
  const removal = useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE("/projects/{projectId}/members/{membershipId}", { params })),
    ...callbacks,
  });

  async function removeMember() {
    const isConfirmed = await confirm({
      title: t("remove.title", { name: getMemberName(member) }),
      message: t("remove.message"),
      confirmLabel: t("remove.confirm"),
      destructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return {
    role: roleChange.isPending ? roleChange.variables : member.role,
    isRemoving: removal.isPending,
    changeRole: roleChange.mutate,
    removeMember,
  };
}
