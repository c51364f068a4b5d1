import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import type { DraftField } from "@/hooks/use-draft-field";
import { usePermissions } from "@/hooks/use-project";
import { notesSchema, SHEET_TEXT_LIMITS } from "@/lib/call-sheets/fields";

export function NotesSection({ field }: { field: DraftField }) {
  const { t } = useTranslation("callSheets");
  const { canEdit } = usePermissions();
  // Text over the limit is not saved.
  useDiscardGuard(!notesSchema.safeParse(field.value).success);

  if (canEdit) {
    return (
      <TextField
        multiline
        label={t("notes")}
        placeholder={t("notesPlaceholder")}
        inputClassName="text-[15px] web:field-sizing-content web:resize-none"
        maxCodePoints={SHEET_TEXT_LIMITS.notes}
        {...field}
      />
    );
  }
  if (field.value === "") return null;
  return (
    <Section title={t("notes")}>
      <Card className="px-3.5 py-3">
        <Text selectable>{field.value}</Text>
      </Card>
    </Section>
  );
}
