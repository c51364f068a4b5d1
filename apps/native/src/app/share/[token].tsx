import { useLocalSearchParams } from "expo-router";

import { SharePage } from "@/components/share/share-page";
import { SharePageHead } from "@/components/share/share-page-head";

export default function ShareScreen() {
  const { token, play } = useLocalSearchParams<{ token: string; play?: string }>();

  return (
    <>
      <SharePageHead />
      <SharePage token={token} playShotId={play} />
    </>
  );
}
