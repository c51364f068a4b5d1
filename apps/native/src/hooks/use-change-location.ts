import { useQuery } from "@tanstack/react-query";
import { atom, type Atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { accountDataAtom } from "@/lib/sync/account-data";
import { projectsQueryOptions } from "@/lib/sync/projects-query";

/** `listedTitle` stands in until the project is loaded, which can be after the card has mounted. */
function createLocationAtom(
  projectId: string,
  shotId?: string,
  listedTitle?: string,
): Atom<string> {
  return atom((get) => {
    const account = get(accountDataAtom);
    if (account) get(account.revisionAtom);
    const tables = account?.engine.findProject(projectId)?.view.tables;
    const title = tables?.projects.get(projectId)?.title ?? listedTitle;
    return [shotId && tables?.shots.get(shotId)?.content, title].filter(Boolean).join(" · ");
  });
}

/** Returns the content of the shot, if `shotId` names a loaded one, and the project's title. */
export function useChangeLocation(projectId: string, shotId?: string): string {
  // Each card calls this, so it reads the stored list and never fetches.
  const { data: projects } = useQuery({ ...projectsQueryOptions, enabled: false });
  const listedTitle = projects?.find(({ id }) => id === projectId)?.title;
  return useAtomValue(
    useMemo(
      () => createLocationAtom(projectId, shotId, listedTitle),
      [projectId, shotId, listedTitle],
    ),
  );
}
