import { useLocalSearchParams } from "expo-router";

import { EditableSheetGuard } from "@/components/call-sheets/editable-sheet-guard";
import { LocationEditor } from "@/components/call-sheets/location/location-editor";

export default function LocationScreen() {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  return (
    <EditableSheetGuard dayId={dayId} isPushed>
      {(props) => <LocationEditor {...props} />}
    </EditableSheetGuard>
  );
}
