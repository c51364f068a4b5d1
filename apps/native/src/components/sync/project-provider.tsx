import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useMemo } from "react";

import { ProjectPlaceholder } from "@/components/sync/project-placeholder";
import { useImagePrefetch } from "@/hooks/use-image-prefetch";
import { type AccountData, accountDataAtom } from "@/lib/sync/account-data";
import { markProjectStored } from "@/lib/sync/local-data";
import { createProjectData, ProjectContext } from "@/lib/sync/project-context";
import { updateProjectSummary } from "@/lib/sync/projects-query";

type ProjectProviderProps = { projectId: string; children: ReactNode };

/** Renders `children` once the project is loaded, from the cache or the server. */
export function ProjectProvider(props: ProjectProviderProps) {
  const account = useAtomValue(accountDataAtom);
  return (
    account && (
      <OpenProject key={`${account.userId}/${props.projectId}`} account={account} {...props} />
    )
  );
}

function OpenProject({
  account,
  projectId,
  children,
}: ProjectProviderProps & { account: AccountData }) {
  const data = useMemo(() => createProjectData(account, projectId), [account, projectId]);
  const status = useAtomValue(data.atoms.status);

  useEffect(() => {
    markProjectStored(account.userId, projectId);
    void data.sync.refresh();
    return () => updateProjectSummary(data.sync);
  }, [account, projectId, data]);
  useImagePrefetch(data, { isEnabled: status === "ready" });

  return (
    <ProjectContext value={data}>
      {status === "ready" ? children : <ProjectPlaceholder status={status} />}
    </ProjectContext>
  );
}
