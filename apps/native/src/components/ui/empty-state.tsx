import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type EmptyStateProps = {
  icon?: IconComponent;
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Usually a Button. */
  action?: ReactNode;
  className?: string;
};

export function EmptyState({
  icon: Icon,
  illustration,
  title,
  message,
  action,
  className,
}: EmptyStateProps) {
  return (
    <View className={cn("grow items-center justify-center gap-6 px-6 py-8", className)}>
      {illustration}
      {Icon && (
        <View className="bg-primary-tint size-18 items-center justify-center rounded-[20px]">
          <Icon size={34} color={colors.primary} strokeWidth={1.5} />
        </View>
      )}
      <View className="w-full max-w-80 gap-2">
        <Text
          variant="title"
          role="heading"
          textBreakStrategy="balanced"
          className="web:text-balance text-center"
        >
          {title}
        </Text>
        {message ? (
          <Text textBreakStrategy="balanced" className="text-muted web:text-balance text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
