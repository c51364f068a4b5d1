import type { Href } from "expo-router";

type ThreadLocation = { projectId: string; shotId?: string | null; commentId?: string };

/** Returns the route of a shot's thread, or of the project's thread without `shotId`. */
export function getThreadHref({ projectId, shotId, commentId }: ThreadLocation): Href {
  return {
    pathname: "/projects/[projectId]/comments",
    params: { projectId, ...(shotId && { shotId }), ...(commentId && { commentId }) },
  };
}
