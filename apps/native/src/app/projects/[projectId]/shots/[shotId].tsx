import { useLocalSearchParams } from "expo-router";

import { MissingShot } from "@/components/shot-detail/missing-shot";
import { ShotDetail } from "@/components/shot-detail/shot-detail";
import { useShot } from "@/hooks/use-shots";

export default function ShotDetailScreen() {
  const { shotId } = useLocalSearchParams<{ shotId: string }>();
  const shot = useShot(shotId);

  // The key commits one shot's typed text before its fields show the next shot.
  return shot ? <ShotDetail key={shot.id} shot={shot} /> : <MissingShot />;
}
