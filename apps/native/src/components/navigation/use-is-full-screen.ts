import { usePathname } from "expo-router";

const FULL_SCREEN_PATH_PATTERN = /\/(on-set|playback)$/;

/** Returns whether on-set mode or playback is the top screen. */
export function useIsFullScreen(): boolean {
  return FULL_SCREEN_PATH_PATTERN.test(usePathname());
}
