import { useProjectAtom } from "@/hooks/use-project-data";
import type { Comment } from "@/lib/api/types";

/** Oldest first. A null `shotId` gives the project's own thread. */
export function useComments(shotId: string | null): Comment[] {
  return useProjectAtom((atoms) => atoms.getComments(shotId));
}

export function useCommentCount(shotId: string | null): number {
  return useComments(shotId).length;
}
