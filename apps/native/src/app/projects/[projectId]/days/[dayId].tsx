import { useLocalSearchParams } from "expo-router";

import { DaySheet } from "@/components/plan/day-sheet";

export default function DayScreen() {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  return <DaySheet dayId={dayId} />;
}
