import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { MAX_TITLE_LENGTH } from "@/lib/projects/fields";

type TitleFieldProps = Omit<TextFieldProps, "label"> & { value: string; isValid: boolean };

export function TitleField({ isValid, ...props }: TitleFieldProps) {
  const { t } = useTranslation("projects");
  return (
    <TextField
      label={t("title.label")}
      placeholder={t("title.placeholder")}
      autoCapitalize="words"
      enterKeyHint="done"
      maxCodePoints={MAX_TITLE_LENGTH}
      error={!isValid && props.value.trim() === "" ? t("title.required") : null}
      {...props}
    />
  );
}
