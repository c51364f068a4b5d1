import IconClock from "@tabler/icons-react-native/IconClock";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { LabelledField, PickerValue } from "@/components/pickers/picker-field";
import { WallClockPicker } from "@/components/pickers/wall-clock-picker";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { TextField } from "@/components/ui/text-field";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useRowForm } from "@/hooks/use-row-form";
import type { CallSheet, CrewCall } from "@/lib/api/types";
import { CREW_TEXT_LIMITS, crewCallSchema } from "@/lib/call-sheets/fields";
import { showUndoSnackbar } from "@/lib/snackbar";
import { colors } from "@/lib/theme";

/** Adds a person to `sheet`, or edits `crewCall`. */
export function CrewCallForm({ sheet, crewCall }: { sheet: CallSheet; crewCall?: CrewCall }) {
  const { t } = useTranslation(["callSheets", "common"]);
  const { createRow, updateRow, deleteRow } = useProjectActions();
  // Large text leaves no room for a phone number beside the call time.
  const isStacked = useWindowDimensions().fontScale > 1.2;
  const { name = "", role = "", phone = "", callTime = sheet.generalCall } = crewCall ?? {};
  const savedValues = { name, role, phone, callTime };
  const { values, setValues, isInvalid, save, close } = useRowForm({
    initialValues: savedValues,
    schema: crewCallSchema,
    onSave: (allValues, changes) =>
      crewCall
        ? updateRow("crewCalls", crewCall.id, changes)
        : createRow("crewCalls", { ...allValues, callSheetId: sheet.id }),
  });

  function removeCrewCall(id: string): void {
    close();
    if (!deleteRow("crewCalls", id)) return;
    showUndoSnackbar({
      message: t("crew.removed", { name }),
      onUndo: () => createRow("crewCalls", { ...savedValues, callSheetId: sheet.id }),
    });
  }

  const footer = (
    <View className="flex-row items-center gap-2">
      {crewCall && (
        <IconButton
          icon={IconTrash}
          color={colors.destructive}
          label={t("crew.remove")}
          onPress={() => removeCrewCall(crewCall.id)}
        />
      )}
      <Button
        label={t(crewCall ? "common:save" : "common:add")}
        className="flex-1"
        onPress={save}
      />
    </View>
  );

  return (
    <SheetScreen title={t(crewCall ? "crew.editTitle" : "crew.addPerson")} footer={footer}>
      <TextField
        label={t("crew.name")}
        autoFocus={!crewCall}
        autoCapitalize="words"
        autoCorrect={false}
        value={values.name}
        maxCodePoints={CREW_TEXT_LIMITS.name}
        error={isInvalid("name") && !values.name.trim() ? t("crew.nameRequired") : null}
        onChangeText={(text) => setValues({ name: text })}
      />
      <TextField
        label={t("crew.role")}
        placeholder={t("crew.rolePlaceholder")}
        value={values.role}
        maxCodePoints={CREW_TEXT_LIMITS.role}
        onChangeText={(text) => setValues({ role: text })}
      />
      <View className={isStacked ? "gap-5" : "flex-row gap-3"}>
        <TextField
          label={t("crew.phone")}
          inputMode="tel"
          className={isStacked ? undefined : "flex-1"}
          value={values.phone}
          maxCodePoints={CREW_TEXT_LIMITS.phone}
          onChangeText={(text) => setValues({ phone: text })}
        />
        <LabelledField label={t("crew.callTime")}>
          <WallClockPicker
            mode="time"
            label={t("crew.callTime")}
            value={values.callTime}
            onChange={(time) => setValues({ callTime: time })}
          >
            <PickerValue icon={IconClock} text={values.callTime} />
          </WallClockPicker>
        </LabelledField>
      </View>
    </SheetScreen>
  );
}
