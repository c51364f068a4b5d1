import type { Membership } from "@/lib/api/types";

/** A member can join before they have chosen a display name. */
export function getMemberName(member: Membership): string {
  return member.displayName || member.email;
}
