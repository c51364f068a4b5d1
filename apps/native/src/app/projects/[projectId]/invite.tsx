import { InviteSheet } from "@/components/members/invite-sheet";

export default function InviteMemberScreen() {
  return <InviteSheet />;
}
