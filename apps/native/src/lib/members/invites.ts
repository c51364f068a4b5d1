import { queryOptions } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { queryClient } from "@/lib/query-client";

export type Invite = Schemas["Invite"];
export type ReceivedInvite = Schemas["ReceivedInvite"];
export type InvitePreview = Schemas["InvitePreview"];
export type AssignableRole = Invite["role"];

export const ASSIGNABLE_ROLES = ["editor", "status", "viewer"] as const;

export const receivedInvitesQuery = queryOptions({
  queryKey: ["invites", "received"],
  queryFn: () => unwrapResponse(api.GET("/invites")),
  meta: { persist: true },
});

export function getSentInvitesQuery(projectId: string) {
  return queryOptions({
    queryKey: ["invites", "sent", projectId],
    queryFn: () =>
      unwrapResponse(api.GET("/projects/{projectId}/invites", { params: { path: { projectId } } })),
    meta: { persist: true },
  });
}

/** The answer depends on the signed-in account, so `userId` is part of the key. */
export function getInvitePreviewQuery(token: string, userId: string | undefined) {
  return queryOptions({
    queryKey: ["invite-preview", token, userId],
    queryFn: () => unwrapResponse(api.GET("/invites/{token}", { params: { path: { token } } })),
    gcTime: 0,
  });
}

export function refreshInvites(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ["invites"] });
}

/** Hides the invite before the refetch, so that it never shows beside the project it led to. */
export function removeReceivedInvite(token: string): void {
  queryClient.setQueryData(receivedInvitesQuery.queryKey, (invites) =>
    invites?.filter((invite) => invite.token !== token),
  );
}
