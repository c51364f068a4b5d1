import { Fragment } from "react";

import { ProfileSync } from "@/components/account/profile-sync";
import { EntitlementSync } from "@/components/billing/entitlement-sync";
import { InviteRedirect } from "@/components/members/invite-redirect";
import { InviteSync } from "@/components/members/invite-sync";
import { useSession } from "@/hooks/use-session";

/** Mounts the background work of a signed-in account. It draws nothing. */
export function SessionEffects() {
  const session = useSession();
  if (!session) return null;

  return (
    <Fragment key={session.user.id}>
      <ProfileSync />
      <EntitlementSync />
      <InviteSync />
      {session.user.displayName !== "" && <InviteRedirect />}
    </Fragment>
  );
}
