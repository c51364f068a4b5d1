import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useMember } from "@/hooks/use-members";
import { useProject } from "@/hooks/use-project";
import { useSession } from "@/hooks/use-session";
import { api, unwrapResponse } from "@/lib/api/client";
import { confirm } from "@/lib/confirm";
import { showMemberError } from "@/lib/members/member-error-message";
import { invalidateProjects } from "@/lib/sync/projects-query";
import { pendingMutationsAtom } from "@/lib/sync/queue-atoms";

export function useLeaveProject(): { leaveProject: () => Promise<void>; isLeaving: boolean } {
  const { t } = useTranslation("members");
  const router = useRouter();
  const { id: projectId, title } = useProject();
  const membership = useMember(useSession()?.user.id ?? null);
  const pendingCount = useAtomValue(pendingMutationsAtom).filter(
    (mutation) => mutation.projectId === projectId,
  ).length;
  const departure = useMutation({
    mutationFn: (membershipId: string) =>
      unwrapResponse(
        api.DELETE("/projects/{projectId}/members/{membershipId}", {
          params: { path: { projectId, membershipId } },
        }),
      ),
    onSuccess: () => {
      router.dismissTo("/");
      // A project that is no longer listed has its stored rows and images cleared.
      void invalidateProjects();
    },
    onError: showMemberError,
  });

  async function leaveProject() {
    const isConfirmed = await confirm({
      title: t("leave.title", { title }),
      message:
        t("leave.message") +
        (pendingCount > 0 ? `\n\n${t("leave.unsynced", { count: pendingCount })}` : ""),
      confirmLabel: t("leave.confirm"),
      destructive: true,
    });
    if (isConfirmed && membership) departure.mutate(membership.id);
  }

  return { leaveProject, isLeaving: departure.isPending };
}
