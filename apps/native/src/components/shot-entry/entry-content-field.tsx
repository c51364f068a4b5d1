import IconPlus from "@tabler/icons-react-native/IconPlus";
import { type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type TextInputInstance } from "react-native";

import { AUTO_HEIGHT_CLASS, ShotTextInput } from "@/components/shot-fields/shot-text-input";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/ui/text";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import { useNextShotNumber } from "@/hooks/use-shots";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";
import { getSubmitProps } from "@/utils/get-submit-props";

// The closed field is one 24 pt line high.
const MAX_CLOSED_FONT_SCALE = 1.1;

type EntryContentFieldProps = {
  entry: ShotEntry;
  inputRef: RefObject<TextInputInstance | null>;
  isOpen: boolean;
  onFocus: () => void;
  onSubmit: () => void;
};

export function EntryContentField({
  entry,
  inputRef,
  isOpen,
  onFocus,
  onSubmit,
}: EntryContentFieldProps) {
  const { t } = useTranslation("shots");
  const number = useNextShotNumber(entry.afterShotId);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      className={cn(
        "web:cursor-text web:outline-none min-h-12 flex-1 flex-row items-center gap-2 rounded-xl border-[1.5px] px-3",
        isOpen ? "border-input bg-background" : "border-primary/60 bg-primary-subtle",
        isFocused && "border-primary",
        entry.error?.field === "content" && "border-destructive",
      )}
    >
      {isOpen ? (
        <Text variant="mono" className="font-mono-semibold text-primary">
          {number}
        </Text>
      ) : (
        <IconPlus size={18} color={colors.primary} />
      )}
      <ShotTextInput
        ref={inputRef}
        // A single-line input would remove the line breaks that identify a pasted list.
        multiline
        aria-label={t("entry.label")}
        placeholder={t(isOpen ? "describeShot" : "entry.placeholder")}
        placeholderTextColor={isOpen ? colors.muted : colors.primary}
        enterKeyHint="next"
        maxFontSizeMultiplier={isOpen ? MAX_CONTROL_FONT_SCALE : MAX_CLOSED_FONT_SCALE}
        value={entry.draft.content}
        onChangeText={entry.changeContent}
        onFocus={() => {
          setIsFocused(true);
          onFocus();
        }}
        onBlur={() => setIsFocused(false)}
        className={cn(
          "web:leading-[22px] my-2.5 flex-1",
          AUTO_HEIGHT_CLASS,
          isOpen ? "max-h-17" : "max-h-6",
        )}
        {...getSubmitProps(onSubmit)}
      />
    </Pressable>
  );
}
