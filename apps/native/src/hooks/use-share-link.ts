import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useProjectId } from "@/hooks/use-project";
import { api, unwrapResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

type ShareLink = Schemas["ShareLink"];

const SHARE_LINK_PATH = "/projects/{projectId}/share-link";

function getQueryKey(projectId: string): string[] {
  return ["share-link", projectId];
}

/** `url` is null while the project has no active link. */
export function useShareLink(): UseQueryResult<ShareLink> {
  const projectId = useProjectId();

  return useQuery({
    queryKey: getQueryKey(projectId),
    queryFn: () => unwrapResponse(api.GET(SHARE_LINK_PATH, { params: { path: { projectId } } })),
  });
}

export function useShareLinkMutation(): UseMutationResult<ShareLink, Error, "create" | "revoke"> {
  const projectId = useProjectId();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(projectId);

  return useMutation({
    mutationFn: (action) => {
      const options = { params: { path: { projectId } } };
      return action === "create"
        ? unwrapResponse(api.POST(SHARE_LINK_PATH, options))
        : unwrapResponse(api.DELETE(SHARE_LINK_PATH, options));
    },
    onSuccess: async (shareLink) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, shareLink);
    },
  });
}
