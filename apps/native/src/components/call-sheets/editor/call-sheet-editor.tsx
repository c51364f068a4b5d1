import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CrewSection } from "@/components/call-sheets/crew/crew-section";
import { DeleteSheetButton } from "@/components/call-sheets/editor/delete-sheet-button";
import { NotesSection } from "@/components/call-sheets/editor/notes-section";
import { ScenesSection } from "@/components/call-sheets/editor/scenes-section";
import { ScheduleCard } from "@/components/call-sheets/editor/schedule-card";
import { LocationSummary } from "@/components/call-sheets/location/location-summary";
import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { ConditionsPanel } from "@/components/call-sheets/weather/conditions-panel";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { HeaderActions } from "@/components/ui/header-actions";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useCallSheetExport } from "@/hooks/use-call-sheet-export";
import { useDraftField } from "@/hooks/use-draft-field";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useSheetConditions } from "@/hooks/use-sheet-conditions";
import { notesSchema } from "@/lib/call-sheets/fields";

export function CallSheetEditor({ day, sheet }: SheetProps) {
  const { t } = useTranslation("callSheets");
  const { canEdit } = usePermissions();
  const { updateRow } = useProjectActions();
  const conditions = useSheetConditions(sheet, day.date);
  const { exportPdf, isExporting } = useCallSheetExport(day.id, conditions);
  const notesField = useDraftField({
    value: sheet.notes,
    onCommit: (notes) =>
      notesSchema.safeParse(notes).success && updateRow("callSheets", sheet.id, { notes }),
  });

  function handleExport(): void {
    // A tap in the header does not blur the field, and the PDF must have the last keystrokes.
    notesField.onBlur();
    exportPdf();
  }

  return (
    <ScrollScreen testID="call-sheet" className="gap-4">
      <HeaderActions>
        <Button
          label={t("exportPdf")}
          icon={IconShare2}
          size="sm"
          loading={isExporting}
          onPress={handleExport}
        />
      </HeaderActions>
      <View className="gap-2.5">
        <ScheduleCard day={day} sheet={sheet} />
        <Card divided>
          <LocationSummary sheet={sheet} />
          <ConditionsPanel sheet={sheet} conditions={conditions} />
        </Card>
      </View>
      <CrewSection sheet={sheet} />
      <ScenesSection dayId={day.id} />
      <NotesSection field={notesField} />
      {canEdit && <DeleteSheetButton sheetId={sheet.id} />}
    </ScrollScreen>
  );
}
