import { useMutation } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import { refreshInvites, removeReceivedInvite } from "@/lib/members/invites";
import { haptics } from "@/utils/haptics";

export function useAcceptInvite(token: string, onJoined: (projectId: string) => void) {
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST("/invites/{token}/accept", { params: { path: { token } } })),
    onSuccess: ({ projectId }) => {
      removeReceivedInvite(token);
      haptics.success();
      onJoined(projectId);
    },
    onSettled: () => void refreshInvites(),
  });
}
