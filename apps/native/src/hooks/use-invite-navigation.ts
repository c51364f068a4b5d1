import { useRouter } from "expo-router";

import { useSession } from "@/hooks/use-session";
import { useSignOut } from "@/hooks/use-sign-out";
import { deferInvite } from "@/lib/members/deferred-invite";

type InviteNavigation = {
  openHome: () => void;
  openProject: (projectId: string) => void;
  /** Comes back to the invite after the sign-in. */
  openSignIn: () => void;
  switchAccount: () => Promise<void>;
};

export function useInviteNavigation(token: string): InviteNavigation {
  const router = useRouter();
  const session = useSession();
  const confirmSignOut = useSignOut();

  function openSignIn() {
    deferInvite(token);
    router.dismissTo("/sign-in");
  }

  return {
    openHome: () => router.dismissTo(session ? "/" : "/sign-in"),
    openProject: (projectId) => router.replace(`/projects/${projectId}/shot-list`),
    openSignIn,
    switchAccount: async () => {
      if (await confirmSignOut()) openSignIn();
    },
  };
}
