import { useState } from "react";

import { useMembers } from "@/hooks/use-members";
import { useSession } from "@/hooks/use-session";
import { matchMembers, type MentionQuery } from "@/lib/comments/mention-query";

/** The members that match `query`, and the one that Enter would pick. */
export function useMentionPicker(query: MentionQuery | null) {
  const currentUserId = useSession()?.user.id;
  const otherMembers = useMembers().filter(({ userId }) => userId !== currentUserId);
  const matches = query ? matchMembers(otherMembers, query.text) : [];

  const queryKey = query && `${query.start}:${query.text}`;
  const [state, setState] = useState({ queryKey, activeIndex: 0, isDismissed: false });
  if (state.queryKey !== queryKey) setState({ queryKey, activeIndex: 0, isDismissed: false });

  return {
    matches,
    activeIndex: state.activeIndex,
    // A bare @ always opens the picker, so that it can explain a project without other members.
    isOpen: !state.isDismissed && (matches.length > 0 || query?.text === ""),
    moveActiveIndex: (step: 1 | -1) =>
      setState({
        ...state,
        activeIndex: (state.activeIndex + step + matches.length) % Math.max(matches.length, 1),
      }),
    dismiss: () => setState({ ...state, isDismissed: true }),
  };
}
