import { useIsFocused } from "expo-router";
import { use } from "react";
import { createPortal } from "react-dom";

import { LargeTitle, type LargeTitleProps } from "@/components/ui/large-title";
import { TitleSlotContext } from "@/components/ui/title-slot-context";

/** The wide header already shows the tab's title, so only the accessory is rendered, into it. */
export function ScreenTitle(props: LargeTitleProps) {
  const titleSlot = use(TitleSlotContext);
  const isFocused = useIsFocused();

  if (!titleSlot) return <LargeTitle {...props} />;
  return isFocused ? createPortal(props.accessory, titleSlot) : null;
}
