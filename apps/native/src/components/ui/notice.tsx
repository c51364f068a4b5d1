import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type NoticeProps = {
  message: string;
  variant?: "info" | "error";
  icon?: IconComponent;
  action?: ReactNode;
  className?: string;
};

export function Notice({ message, variant = "info", icon, action, className }: NoticeProps) {
  const isError = variant === "error";
  const Icon = icon ?? (isError ? IconAlertCircle : IconInfoCircle);
  return (
    <View
      className={cn(
        "flex-row items-center gap-2.5 rounded-xl px-3.5 py-3",
        isError ? "bg-destructive/10" : "bg-surface-elevated",
        className,
      )}
    >
      <Icon size={18} color={isError ? colors.destructive : colors.muted} />
      <Text
        variant="secondary"
        role={isError ? "alert" : undefined}
        aria-live="polite"
        className={cn("min-w-0 flex-1", isError ? "text-destructive" : "text-foreground")}
      >
        {message}
      </Text>
      {action}
    </View>
  );
}
