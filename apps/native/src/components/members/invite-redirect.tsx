import { useRouter } from "expo-router";
import { useEffect } from "react";

import { takeDeferredInvite } from "@/lib/members/deferred-invite";

/** Reopens the invite that led to sign-in. Mounted once signed in. */
export function InviteRedirect(): null {
  const router = useRouter();

  useEffect(() => {
    const token = takeDeferredInvite();
    if (token) router.push({ pathname: "/invite/[token]", params: { token } });
  }, [router]);

  return null;
}
