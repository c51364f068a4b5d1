import { useLocalSearchParams } from "expo-router";

import { EditableSheetGuard } from "@/components/call-sheets/editable-sheet-guard";
import { TimeZonePicker } from "@/components/call-sheets/weather/time-zone-picker";

export default function TimeZoneScreen() {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  return (
    <EditableSheetGuard dayId={dayId}>
      {(props) => <TimeZonePicker {...props} />}
    </EditableSheetGuard>
  );
}
