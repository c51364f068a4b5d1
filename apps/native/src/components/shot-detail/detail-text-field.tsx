import { useRef, useState } from "react";
import { Pressable, type TextInputInstance } from "react-native";

import {
  AUTO_HEIGHT_CLASS,
  ShotTextInput,
  type ShotTextInputProps,
} from "@/components/shot-fields/shot-text-input";
import { Text } from "@/components/ui/text";
import type { FieldEditor } from "@/hooks/use-field-editor";
import { usePermissions } from "@/hooks/use-project";
import { cn } from "@/utils/cn";

type DetailTextFieldProps = ShotTextInputProps & {
  editor: FieldEditor;
  label: string;
  inputClassName?: string;
};

/** A labelled cell of the fields card. It saves on blur, and is read-only without the edit right. */
export function DetailTextField({
  editor,
  label,
  placeholder,
  className,
  inputClassName,
  ...props
}: DetailTextFieldProps) {
  const { canEdit } = usePermissions();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      className={cn(
        "web:cursor-text web:outline-none min-h-14.5 gap-1 px-3 py-2.5",
        isFocused && canEdit && "bg-surface-elevated",
        className,
      )}
    >
      <Text
        aria-hidden
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className={cn(isFocused && canEdit && "text-primary", editor.error && "text-destructive")}
      >
        {label}
      </Text>
      <ShotTextInput
        ref={inputRef}
        aria-label={label}
        editable={canEdit}
        placeholder={canEdit ? placeholder : "–"}
        scrollEnabled={false}
        value={editor.text}
        onChangeText={editor.changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          editor.commit();
        }}
        className={cn("web:leading-[22px]", props.multiline && AUTO_HEIGHT_CLASS, inputClassName)}
        {...props}
      />
    </Pressable>
  );
}

export function FieldError({ editor }: { editor: FieldEditor }) {
  if (!editor.error) return null;
  return (
    <Text role="alert" variant="secondary" className="bg-destructive/10 text-destructive px-3 py-2">
      {editor.error}
    </Text>
  );
}
