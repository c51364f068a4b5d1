import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

import type { Size } from "@/lib/frame/aspect-ratio";

/** Returns a view's size and its `onLayout` handler. The window's size stands in until layout. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // On the web, a screen under another one is laid out at 0×0.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size ?? windowSize, handleLayout];
}
