import { useLocalSearchParams } from "expo-router";

import { CallSheetGuard } from "@/components/call-sheets/call-sheet-guard";
import { CallSheetEditor } from "@/components/call-sheets/editor/call-sheet-editor";

export default function CallSheetScreen() {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  return <CallSheetGuard dayId={dayId}>{(props) => <CallSheetEditor {...props} />}</CallSheetGuard>;
}
