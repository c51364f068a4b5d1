import { useWindowDimensions } from "react-native";

// Equal to Tailwind's `md:` breakpoint.
const TABLET_WIDTH = 768;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
