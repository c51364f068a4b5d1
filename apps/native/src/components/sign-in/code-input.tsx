import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Text } from "@/components/ui/text";
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from "@/lib/account/fields";
import { cn } from "@/utils/cn";

type CodeInputProps = { code: string; hasError: boolean; onChange: (code: string) => void };

/** One transparent field over six cells, so that autofill, paste and screen readers work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation("account");
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={cn(
              "border-input bg-card min-h-15 flex-1 items-center justify-center rounded-xl border",
              hasError && "border-destructive",
              isFocused && index === code.length && "border-primary border-2",
            )}
          >
            <Text className="font-mono-semibold text-[26px] leading-[32px]">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t("code.label")}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        selectionColor="transparent"
        // Android draws a fully transparent text color as the default one.
        className="web:outline-none absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
        value={code}
        onChangeText={(text) => onChange(parseSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
