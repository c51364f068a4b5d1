import IconSelector from "@tabler/icons-react-native/IconSelector";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CrewShiftNotice } from "@/components/call-sheets/crew/crew-shift-notice";
import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { WallClockPicker } from "@/components/pickers/wall-clock-picker";
import type { WallClockPickerProps } from "@/components/pickers/wall-clock-picker-props";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useCrewCalls } from "@/hooks/use-schedule";
import { formatWallClockDate } from "@/lib/format/date";
import { getMinuteOffset } from "@/lib/plan/wall-clock";
import { colors } from "@/lib/theme";

// Larger text would wrap the date inside a word.
const MAX_CELL_FONT_SCALE = 1.15;

function ScheduleCell({ children, ...props }: WallClockPickerProps) {
  const { canEdit } = usePermissions();
  const content = (
    <View className="flex-row items-center py-2.5 pr-2.5 pl-3.5">
      <View className="flex-1 gap-0.5">
        <Text variant="label" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {props.label}
        </Text>
        {children}
      </View>
      {canEdit && <IconSelector size={18} color={colors.muted} />}
    </View>
  );

  if (!canEdit) return <View className={props.className}>{content}</View>;
  return <WallClockPicker {...props}>{content}</WallClockPicker>;
}

/** The date and the general call. Changing the call offers to move the crew's calls with it. */
export function ScheduleCard({ day, sheet }: SheetProps) {
  const { t, i18n } = useTranslation(["callSheets", "plan"]);
  const { updateRow } = useProjectActions();
  const crew = useCrewCalls(sheet.id);
  // The general call and the crew before this device's first unanswered change.
  const [shiftBase, setShiftBase] = useState<{ generalCall: string; ids: string[] } | null>(null);

  function changeGeneralCall(generalCall: string): void {
    if (!shiftBase && crew.length > 0) {
      setShiftBase({ generalCall: sheet.generalCall, ids: crew.map(({ id }) => id) });
    }
    updateRow("callSheets", sheet.id, { generalCall });
  }

  return (
    <>
      <Card className="flex-row">
        <ScheduleCell
          mode="date"
          className="flex-6"
          label={t("plan:day.date")}
          value={day.date}
          onChange={(date) => updateRow("shootDays", day.id, { date })}
        >
          <Text
            variant="heading"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className="font-sans-semibold"
          >
            {day.date ? formatWallClockDate(day.date, i18n.language) : t("plan:day.noDate")}
          </Text>
        </ScheduleCell>
        <View className="w-px bg-border" />
        <ScheduleCell
          mode="time"
          className="flex-5"
          label={t("generalCall")}
          value={sheet.generalCall}
          onChange={changeGeneralCall}
        >
          <Text
            variant="heading"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className="font-mono-semibold text-primary"
          >
            {sheet.generalCall}
          </Text>
        </ScheduleCell>
      </Card>
      {shiftBase && (
        <CrewShiftNotice
          crew={crew.filter(({ id }) => shiftBase.ids.includes(id))}
          minuteOffset={getMinuteOffset(shiftBase.generalCall, sheet.generalCall)}
          onClose={() => setShiftBase(null)}
        />
      )}
    </>
  );
}
