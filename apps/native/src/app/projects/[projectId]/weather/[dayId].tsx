import { useLocalSearchParams } from "expo-router";

import { EditableSheetGuard } from "@/components/call-sheets/editable-sheet-guard";
import { WeatherEditor } from "@/components/call-sheets/weather/weather-editor";

export default function WeatherScreen() {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  return (
    <EditableSheetGuard dayId={dayId}>{(props) => <WeatherEditor {...props} />}</EditableSheetGuard>
  );
}
