import { Stack } from "expo-router";

import { renderScreenFrame } from "@/components/navigation/screen-frame";
import {
  getSheetOptions,
  HEADERLESS_OPTIONS,
  STACK_OPTIONS,
} from "@/components/navigation/screen-options";
import { useDeferredLink } from "@/hooks/use-deferred-link";
import { useSession } from "@/hooks/use-session";
import type { Session } from "@/lib/session-state";

// Puts Projects below a screen that a link or a reload opened, so that Back has a destination.
// A layout anchor would do the same, but must not be a protected route.
const ABOVE_TABS = { unstable_requiredScreensBelow: ["(tabs)"] };

function getEntryRoute(session: Session | null) {
  if (!session) return "sign-in";
  return session.user.displayName ? "(tabs)" : "display-name";
}

export function RootStack() {
  const entryRoute = getEntryRoute(useSession());
  useDeferredLink(entryRoute === "(tabs)");

  return (
    <Stack screenLayout={renderScreenFrame} screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={entryRoute === "(tabs)"} redirectTo={entryRoute}>
        <Stack.Screen name="(tabs)" options={HEADERLESS_OPTIONS} />
        <Stack.Screen name="projects/[projectId]" {...ABOVE_TABS} options={HEADERLESS_OPTIONS} />
        <Stack.Screen name="unsynced-changes" {...ABOVE_TABS} />
        <Stack.Screen name="new-project" {...ABOVE_TABS} options={getSheetOptions()} />
        <Stack.Screen name="account" {...ABOVE_TABS} options={getSheetOptions()} />
        <Stack.Screen name="paywall" {...ABOVE_TABS} options={getSheetOptions()} />
      </Stack.Protected>

      <Stack.Protected guard={entryRoute === "sign-in"} redirectTo={entryRoute}>
        <Stack.Screen name="sign-in" options={HEADERLESS_OPTIONS} />
        <Stack.Screen name="verify-code" />
      </Stack.Protected>

      <Stack.Protected guard={entryRoute === "display-name"} redirectTo={entryRoute}>
        <Stack.Screen name="display-name" options={HEADERLESS_OPTIONS} />
      </Stack.Protected>

      <Stack.Screen name="invite/[token]" options={HEADERLESS_OPTIONS} />
      <Stack.Screen name="share/[token]" options={HEADERLESS_OPTIONS} />
      <Stack.Screen name="+not-found" options={HEADERLESS_OPTIONS} />
    </Stack>
  );
}
