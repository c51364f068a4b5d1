import { atom, getDefaultStore, useAtomValue } from "jotai";
import { type ComponentType, useEffect, useState } from "react";

import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { NetworkError } from "@/lib/api/api-error";

type RouteModule = { default: ComponentType };

export type LazyRoute = RouteModule & { load: () => Promise<void> };

/**
 * Returns a route module that renders the screen from `importModule`. React.lazy is not used,
 * because it keeps a rejection for good and suspends even when the chunk has been preloaded.
 */
export function createLazyRoute(importModule: () => Promise<RouteModule>): LazyRoute {
  const moduleAtom = atom<RouteModule | null>(null);
  const load = async (): Promise<void> => getDefaultStore().set(moduleAtom, await importModule());

  function LazyScreen() {
    const routeModule = useAtomValue(moduleAtom);
    return routeModule ? <routeModule.default /> : <ChunkLoader load={load} />;
  }
  return { default: LazyScreen, load };
}

function ChunkLoader({ load }: Pick<LazyRoute, "load">) {
  const [error, setError] = useState<NetworkError | null>(null);
  useEffect(() => void load().catch((cause) => setError(new NetworkError(cause))), [load]);

  // After a deployment the server has only the new version's chunks, which a reload requests.
  const retry = (): Promise<void> =>
    load().catch(() => {
      if (navigator.onLine) window.location.reload();
    });

  return (
    error && (
      <Screen edges={["top", "bottom"]}>
        <ErrorState error={error} onRetry={retry} />
      </Screen>
    )
  );
}
