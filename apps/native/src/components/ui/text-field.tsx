import { type ComponentRef, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";
import { countCodePoints } from "@/utils/count-code-points";

const COUNTER_THRESHOLD = 0.9;

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string | null;
  hint?: string;
  icon?: IconComponent;
  /** Shows a counter near the limit and an error past it. Input is never truncated. */
  maxCodePoints?: number;
  inputClassName?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  error,
  hint,
  icon: Icon,
  maxCodePoints = Infinity,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation("common");
  const [isFocused, setIsFocused] = useState(false);
  const codePointCount = countCodePoints(props.value ?? "");
  const isTooLong = codePointCount > maxCodePoints;
  const errorMessage = error || (isTooLong ? t("tooLong", { max: maxCodePoints }) : null);

  return (
    <View className={cn("gap-2", className)}>
      <View className="flex-row justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {codePointCount >= maxCodePoints * COUNTER_THRESHOLD && (
          <Text variant="label" className={cn("font-mono", isTooLong && "text-destructive")}>
            {codePointCount}/{maxCodePoints}
          </Text>
        )}
      </View>
      <View
        className={cn(
          "border-input bg-card flex-row items-center rounded-xl border",
          props.editable === false && "border-border",
          isFocused && "border-primary",
          errorMessage && "border-destructive",
        )}
      >
        {Icon && (
          <View className="pl-3.5">
            <Icon size={20} color={colors.muted} strokeWidth={1.75} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(errorMessage)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={props.multiline ? "top" : "center"}
          className={cn(
            "text-foreground web:outline-none min-h-12.5 min-w-0 flex-1 px-3.5 py-3 font-sans text-[17px]",
            Icon && "pl-2.5",
            props.multiline && "min-h-24",
            inputClassName,
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </View>
      {errorMessage ? (
        <Text variant="secondary" role="alert" aria-live="polite" className="text-destructive">
          {errorMessage}
        </Text>
      ) : (
        hint !== undefined && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}
