import type { ComponentType } from "react";

export type Coordinate = { lat: number; lng: number };

export type MapPickerProps = {
  pin: Coordinate | null;
  /** The map moves whenever this changes. Null shows the map's default region. */
  center: Coordinate | null;
  /** Without it, the map is a still preview. */
  onPick?: (coordinate: Coordinate) => void;
};

/** A map that fills its parent. */
export type MapPicker = ComponentType<MapPickerProps>;
