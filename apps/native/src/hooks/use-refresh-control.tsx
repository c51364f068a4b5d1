import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { colors } from "@/lib/theme";

/** Returns a list's `refreshControl`, which spins until `refresh` resolves. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  // A query's own isRefetching would also show the spinner for background refetches.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceElevated}
      onRefresh={handleRefresh}
    />
  );
}
