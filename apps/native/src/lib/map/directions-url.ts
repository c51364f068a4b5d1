import { Platform } from "react-native";

import type { Coordinate } from "@/lib/map/map-picker";

/** Returns the URL that opens `coordinate` in the platform's map app. */
export function getDirectionsUrl({ lat, lng }: Coordinate): string {
  const destination = `${lat},${lng}`;
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}`,
    android: `geo:${destination}?q=${destination}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
}
