import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type ListRowProps = Pick<PressableProps, "onPress" | "aria-label" | "testID" | "className"> & {
  title: string;
  subtitle?: string;
  /** Muted text at the trailing edge. */
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  /** When defined, the row is a radio option, with a check mark while true. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  leading,
  trailing,
  chevron = false,
  selected,
  destructive = false,
  className,
  ...props
}: ListRowProps) {
  const rowClassName = cn("min-h-12 flex-row items-center gap-3 px-3.5 py-2.5", className);
  const content = (
    <>
      {Icon && (
        <Icon
          size={20}
          color={destructive && !props.disabled ? colors.destructive : colors.muted}
        />
      )}
      {leading}
      <View className="flex-1">
        <Text
          numberOfLines={2}
          className={cn(destructive && "text-destructive", props.disabled && "text-muted")}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text numberOfLines={1} className="text-muted max-w-1/2">
          {value}
        </Text>
      ) : null}
      {trailing}
      {selected && <IconCheck size={20} color={colors.primary} />}
      {chevron && <IconChevronRight size={18} color={colors.muted} />}
    </>
  );

  if (!props.onPress) {
    return (
      <View testID={props.testID} className={rowClassName}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      className={cn("active:bg-selected web:hover:bg-surface-elevated", rowClassName)}
      {...props}
    >
      {content}
    </Pressable>
  );
}
