import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { DetailTextField, FieldError } from "@/components/shot-detail/detail-text-field";
import { useFieldEditor } from "@/hooks/use-field-editor";
import type { Shot } from "@/lib/api/types";
import { getSubmitProps } from "@/utils/get-submit-props";

const PLACEHOLDER_KEYS = {
  content: "describeShot",
  dialogue: "detail.addDialogue",
  notes: "detail.addNotes",
} as const;

export function ProseField({ shot, field }: { shot: Shot; field: keyof typeof PLACEHOLDER_KEYS }) {
  const { t, i18n } = useTranslation("shots");
  const editor = useFieldEditor(shot, field, { shouldCommitOnPause: true });

  return (
    <View>
      <DetailTextField
        multiline
        editor={editor}
        label={t(`field.${field}`)}
        placeholder={t(PLACEHOLDER_KEYS[field])}
        inputClassName={
          field === "dialogue" && i18n.language === "en" ? "font-sans-italic" : undefined
        }
        // Dialogue and notes take line breaks, so Enter ends editing only in the content.
        {...(field === "content" && { enterKeyHint: "done", ...getSubmitProps(Keyboard.dismiss) })}
      />
      <FieldError editor={editor} />
    </View>
  );
}
