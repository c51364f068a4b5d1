import { useRouter } from "expo-router";

import { useProjectUsage } from "@/hooks/use-project-usage";

/** Returns the handler of "New project", which goes through the paywall at the free limit. */
export function useOpenNewProject(): () => void {
  const router = useRouter();
  const usage = useProjectUsage();

  return () =>
    router.push(usage && usage.used >= usage.limit ? "/paywall?next=new-project" : "/new-project");
}
