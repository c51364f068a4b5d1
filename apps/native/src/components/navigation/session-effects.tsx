import { ProfileSync } from "@/components/account/profile-sync";
import { useSession } from "@/hooks/use-session";

/** Mounts the background work of a signed-in account. It draws nothing. */
export function SessionEffects() {
  const session = useSession();
  if (!session) return null;

  return (
    <>
      <ProfileSync />
    </>
  );
}
