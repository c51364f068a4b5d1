import { ShotNumbersSheet } from "@/components/shot-numbers/shot-numbers-sheet";

export default function ShotNumbersScreen() {
  return <ShotNumbersSheet />;
}
