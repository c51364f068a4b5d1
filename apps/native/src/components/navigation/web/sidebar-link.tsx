import { type Href, Link, usePathname, useSegments } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Tab } from "@/components/navigation/tab-types";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type SidebarLinkProps = {
  href: Href;
  label: string;
  className?: string;
  children: ReactNode;
};

function isProjectHref(href: Href): boolean {
  return String(href).startsWith("/projects/");
}

export function SidebarLink({ href, label, className, children }: SidebarLinkProps) {
  const isCurrent = usePathname() === href;
  const segments: string[] = useSegments();
  const isSiblingTab =
    segments.includes("(tabs)") && (segments[0] === "projects") === isProjectHref(href);

  return (
    // Any other tab is below the current screen, and navigating would stack a second copy of it.
    <Link asChild href={href} dismissTo={!isSiblingTab}>
      <Pressable
        aria-label={label}
        aria-current={isCurrent ? "page" : undefined}
        className={cn(
          "min-h-11 flex-row items-center gap-2.5 rounded-[10px] px-3",
          isCurrent ? "bg-primary-tint" : "hover:bg-surface-elevated",
          className,
        )}
      >
        {children}
      </Pressable>
    </Link>
  );
}

export function SidebarTab({ tab, count }: { tab: Tab; count?: string | number }) {
  const color = usePathname() === tab.href ? colors.primary : undefined;
  return (
    <SidebarLink href={tab.href} label={tab.label}>
      <tab.icon size={20} color={color ?? colors.muted} strokeWidth={1.75} />
      {tab.badge && (
        <View className="bg-primary absolute top-2 right-2 size-2 rounded-full xl:hidden" />
      )}
      <View className="hidden flex-1 flex-row items-center gap-2 xl:flex">
        <Text numberOfLines={1} className="flex-1" style={{ color }}>
          {tab.label}
        </Text>
        {count ? (
          <Text variant="mono" style={{ color: color ?? colors.muted }}>
            {count}
          </Text>
        ) : null}
      </View>
    </SidebarLink>
  );
}
