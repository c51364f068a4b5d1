import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";

import { usePushPermission } from "@/hooks/use-push-permission";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { api, unwrapResponse } from "@/lib/api/client";
import type { Push } from "@/lib/push/push";
import { onBeforeSignOut } from "@/lib/session";

const platform = Platform.select({ ios: "ios", android: "android", default: "web" } as const);

async function registerDevice(push: Push): Promise<string | null> {
  const token = await push.register();
  if (token) await unwrapResponse(api.PUT("/me/device-token", { body: { token, platform } }));
  return token;
}

/** Binds this device's push token to the current session, at sign-in and on each launch. */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const session = useSession();
  const { permission } = usePushPermission();

  // The request is idempotent, and as a query a failed one is retried on reconnect and foreground.
  useQuery({
    // A browser issues a token only once permission is granted.
    queryKey: ["device-token", session?.token, permission],
    queryFn: () => registerDevice(push),
    enabled: session !== null && permission !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(() => onBeforeSignOut(() => push.unregister()), [push]);
}
