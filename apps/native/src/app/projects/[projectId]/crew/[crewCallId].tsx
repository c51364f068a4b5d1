import { useLocalSearchParams } from "expo-router";

import { CrewCallSheet } from "@/components/call-sheets/crew/crew-call-sheet";
import { EditableSheetGuard } from "@/components/call-sheets/editable-sheet-guard";

export default function CrewCallScreen() {
  const { dayId, crewCallId } = useLocalSearchParams<{ dayId: string; crewCallId: string }>();
  return (
    <EditableSheetGuard dayId={dayId}>
      {(props) => <CrewCallSheet {...props} crewCallId={crewCallId} />}
    </EditableSheetGuard>
  );
}
