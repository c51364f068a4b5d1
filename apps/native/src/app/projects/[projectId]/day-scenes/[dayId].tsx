import { useLocalSearchParams } from "expo-router";

import { DayScenesSheet } from "@/components/plan/day-scenes-sheet";

export default function DayScenesScreen() {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  return <DayScenesSheet dayId={dayId} />;
}
