import { useProjectAtom } from "@/hooks/use-project-data";
import type { Membership } from "@/lib/api/types";

/** The current members: the owner first, then by name. */
export function useMembers(): Membership[] {
  return useProjectAtom((atoms) => atoms.members);
}

/** Also finds a removed member, whose comments keep their name. */
export function useMember(userId: string | null): Membership | undefined {
  return useProjectAtom((atoms) => atoms.getMember(userId));
}
