import { useEffect, useState } from "react";

import { useProjectActions } from "@/hooks/use-project-actions";

/**
 * Fetches the project's changes, and returns true once that has finished or failed. Until then, a
 * row that a notification names may be missing only because the cache is older.
 */
export function useHasRefreshed(): boolean {
  const { refresh } = useProjectActions();
  const [hasRefreshed, setHasRefreshed] = useState(false);

  useEffect(() => {
    void refresh().then(() => setHasRefreshed(true));
  }, [refresh]);

  return hasRefreshed;
}
