import { useLocalSearchParams } from "expo-router";

import { InviteLinkScreen } from "@/components/members/invite-link-screen";

export default function InviteScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <InviteLinkScreen token={token} />;
}
