import type { InvitePreview } from "@/lib/members/invites";

export type InviteState =
  | "open"
  | "signedOut"
  | "wrongAccount"
  | "joined"
  | "accepted"
  | "expired"
  | "revoked";

export function getInviteState(preview: InvitePreview, isSignedIn: boolean): InviteState {
  if (preview.joinedProjectId) return "joined";
  if (preview.status !== "pending") return preview.status;
  if (!isSignedIn) return "signedOut";
  return preview.isAddressee ? "open" : "wrongAccount";
}
