import type { Coordinate } from "@/lib/map/map-picker";

export function getCoordinate(row: { lat: number | null; lng: number | null }): Coordinate | null {
  return row.lat === null || row.lng === null ? null : { lat: row.lat, lng: row.lng };
}

/** Rounds to five decimal places, about a metre. */
export function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

/** Formats as "50.7962, -1.1087", which map apps accept when pasted. */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
