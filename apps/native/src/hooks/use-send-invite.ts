import { useMutation } from "@tanstack/react-query";

import { useProjectId } from "@/hooks/use-project";
import { api, unwrapResponse } from "@/lib/api/client";
import { type Invite, refreshInvites } from "@/lib/members/invites";

export function useSendInvite() {
  const params = { path: { projectId: useProjectId() } };
  return useMutation({
    mutationFn: (body: Pick<Invite, "email" | "role">) =>
      unwrapResponse(api.POST("/projects/{projectId}/invites", { params, body })),
    onSuccess: () => refreshInvites(),
  });
}
