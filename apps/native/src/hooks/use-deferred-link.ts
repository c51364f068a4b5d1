import { useLinkingURL } from "expo-linking";
import { type Href, router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { getProtectedPath } from "@/lib/navigation/protected-path";

/** Holds a link that arrives before sign-in is complete, and opens it afterwards. */
export function useDeferredLink(isSignInComplete: boolean): void {
  const url = useLinkingURL();
  const deferredPath = useRef<string | null>(null);

  const deferLink = useEffectEvent((path: string | null) => {
    if (path && !isSignInComplete) deferredPath.current = path;
  });
  useEffect(() => deferLink(getProtectedPath(url)), [url]);

  useEffect(() => {
    if (!isSignInComplete || !deferredPath.current) return;
    router.navigate(deferredPath.current as Href, { withAnchor: true });
    deferredPath.current = null;
  }, [isSignInComplete]);
}
