import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useServerEvent } from "@/hooks/use-server-event";
import { takeDeferredInvite } from "@/lib/members/deferred-invite";
import { refreshInvites } from "@/lib/members/invites";

/** Reopens the invite that led to sign-in, and keeps invite lists live. Mounted once signed in. */
export function InviteRedirect(): null {
  const router = useRouter();

  useServerEvent("member:change", () => void refreshInvites());
  useEffect(() => {
    const token = takeDeferredInvite();
    if (token) router.push({ pathname: "/invite/[token]", params: { token } });
  }, [router]);

  return null;
}
