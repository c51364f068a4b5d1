import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { PlanLabel } from "@/components/billing/plan-label";
import { useAppTabs } from "@/components/navigation/use-app-tabs";
import { SidebarLink, SidebarTab } from "@/components/navigation/web/sidebar-link";
import { Avatar } from "@/components/ui/avatar";
import { Logo, LogoMark } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-session";

/** An icon rail from tablet width, which gains its labels from Tailwind's `xl:` breakpoint. */
export function Sidebar({ children }: { children: ReactNode }) {
  const [projectsTab, inboxTab, meTab] = useAppTabs();
  const user = useSession()?.user;

  return (
    <View
      role="navigation"
      className="border-border bg-surface-navigation w-17 border-r pb-2 xl:w-58"
    >
      <View className="h-17 justify-center px-5">
        <View className="xl:hidden">
          <LogoMark size={28} />
        </View>
        <View className="hidden xl:flex">
          <Logo />
        </View>
      </View>
      <ScrollView contentContainerClassName="gap-0.5 px-2.5">
        <SidebarTab tab={projectsTab} count={projectsTab.badge} />
        <SidebarTab tab={inboxTab} count={inboxTab.badge} />
        {children}
      </ScrollView>
      {user && (
        <SidebarLink href={meTab.href} label={meTab.label} className="mx-2.5 min-h-13 px-1.5">
          <Avatar name={user.displayName} userId={user.id} size={32} />
          <View className="hidden flex-1 xl:flex">
            <Text
              variant="secondary"
              numberOfLines={1}
              className="font-sans-medium text-foreground"
            >
              {user.displayName}
            </Text>
            <PlanLabel />
          </View>
        </SidebarLink>
      )}
    </View>
  );
}
