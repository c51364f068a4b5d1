import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** A row of chips that scrolls sideways and leaves the keyboard up. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1 px-2.5"
    >
      {children}
    </ScrollView>
  );
}
