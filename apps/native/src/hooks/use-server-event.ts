import { useEffect, useEffectEvent } from "react";

import { type ServerEventName, subscribeToServerEvent } from "@/lib/sync/server-events";

export function useServerEvent(name: ServerEventName, handler: (payload: unknown) => void): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => subscribeToServerEvent(name, (payload) => handleEvent(payload)), [name]);
}
