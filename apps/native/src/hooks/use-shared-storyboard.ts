import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { SharedStoryboard } from "@/lib/share/shared-storyboard";

export function useSharedStoryboard(token: string): UseQueryResult<SharedStoryboard> {
  return useQuery({
    queryKey: ["shared-storyboard", token],
    queryFn: () => unwrapResponse(api.GET("/share-links/{token}", { params: { path: { token } } })),
  });
}
