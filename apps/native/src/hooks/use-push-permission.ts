import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";

const PERMISSION_QUERY_KEY = ["push-permission"];

/** `permission` is undefined while loading, and is read again on return from the system settings. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: "always",
  });

  return {
    permission,
    requestPermission: async () => {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
    },
  };
}
