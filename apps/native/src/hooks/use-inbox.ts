import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServerEvent } from "@/hooks/use-server-event";
import { useSession } from "@/hooks/use-session";
import { api, unwrapResponse } from "@/lib/api/client";
import { applyRead, type InboxData, type ReadSelection } from "@/lib/notifications/inbox";
import {
  addPendingRead,
  getPendingReads,
  removePendingRead,
} from "@/lib/notifications/pending-reads";

const INBOX_QUERY_KEY = ["notifications"];

export function useInbox() {
  const userId = useSession()?.user.id;

  return useInfiniteQuery({
    queryKey: [...INBOX_QUERY_KEY, userId],
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        api.GET("/notifications", { params: { query: { cursor: pageParam } }, signal }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: userId !== undefined,
    meta: { persist: true },
  });
}

/** Refetches the Inbox when the server reports a change to it. Mount it once. */
export function useInboxEvents(): void {
  const queryClient = useQueryClient();
  const refetchInbox = () => void queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });

  useServerEvent("notification:new", refetchInbox);
  // A lost membership hides that project's notifications, and a rename changes their text.
  useServerEvent("member:change", refetchInbox);
}

/** Returns a function that marks notifications read at once, and on the server when online. */
export function useMarkRead(): (selection: ReadSelection) => void {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: ReadSelection) => unwrapResponse(api.POST("/notifications/read", { body })),
    networkMode: "online",
    retry: 3,
    onMutate: async (selection) => {
      addPendingRead(selection);
      await queryClient.cancelQueries({ queryKey: INBOX_QUERY_KEY });
      queryClient.setQueriesData<InboxData>(
        { queryKey: INBOX_QUERY_KEY },
        (inbox) => inbox && applyRead(inbox, selection),
      );
    },
    // A refetch after a failure would restore the unread state and make an open thread try again.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY }),
    onSettled: (_data, _error, selection) => removePendingRead(selection),
  }).mutate;
}

/** Sends the reads that were pending when the app last stopped. Mount it once. */
export function useResendPendingReads(): void {
  const userId = useSession()?.user.id;
  const markRead = useMarkRead();

  useEffect(() => {
    if (userId) for (const selection of getPendingReads()) markRead(selection);
  }, [userId, markRead]);
}
