import type { RefObject } from "react";
import type { ViewInstance } from "react-native";

import type { PickedImage } from "@/lib/shot-entry/pick-images";

/** Dropping and pasting image files exist only on the web. */
export function useImageTransfer(
  _targetRef: RefObject<ViewInstance | null>,
  _onImages: ((images: PickedImage[]) => void) | undefined,
  _options?: { pasteScope?: "target" | "page" },
): boolean {
  return false;
}
