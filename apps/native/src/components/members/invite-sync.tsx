import { useServerEvent } from "@/hooks/use-server-event";
import { refreshInvites } from "@/lib/members/invites";

/** Refetches the sent and received invites when the server reports a change. Mounted once. */
export function InviteSync(): null {
  useServerEvent("member:change", () => void refreshInvites());
  return null;
}
