import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { ScreenFrameProps } from "@/components/navigation/screen-frame";
import { WebHeader } from "@/components/navigation/web/web-header";
import { OfflineBanner } from "@/components/sync/offline-banner";
import { TitleSlotContext } from "@/components/ui/title-slot-context";

/** A stack's `screenLayout`: draws the header, and the offline banner below it. */
export function renderScreenFrame({ options, children }: ScreenFrameProps): ReactElement {
  if (options.headerShown === false) return children;
  return <ScreenFrame options={options}>{children}</ScreenFrame>;
}

function ScreenFrame({ options, children }: ScreenFrameProps) {
  const [titleSlot, setTitleSlot] = useState<HTMLElement | null>(null);
  return (
    <View className="flex-1">
      <WebHeader options={options} titleSlotRef={setTitleSlot} />
      <OfflineBanner />
      <TitleSlotContext value={titleSlot}>{children}</TitleSlotContext>
    </View>
  );
}
