import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { Coordinate } from "@/lib/map/map-picker";

/** Resolves to null when the user denies the permission, and rejects when there is no fix. */
export async function getCurrentCoordinate(): Promise<Coordinate | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude };
}
