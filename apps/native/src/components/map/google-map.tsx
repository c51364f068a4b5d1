import Constants from "expo-constants";
import { useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { type Camera, type LatLng, Marker, PROVIDER_GOOGLE } from "react-native-maps";

import type { Coordinate, MapPicker, MapPickerProps } from "@/lib/map/map-picker";
import { PLACE_ZOOM, WORLD_VIEW } from "@/lib/map/zoom";
import { colors } from "@/lib/theme";

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function createCamera(center: Coordinate, zoom: number): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function GoogleMap({ pin, center, onPick }: MapPickerProps) {
  const mapRef = useRef<MapView>(null);
  const isInteractive = onPick !== undefined;

  useEffect(() => {
    if (center) mapRef.current?.animateCamera(createCamera(center, PLACE_ZOOM));
  }, [center]);

  function handlePick({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPick?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="dark"
      initialCamera={
        center ? createCamera(center, PLACE_ZOOM) : createCamera(WORLD_VIEW.center, WORLD_VIEW.zoom)
      }
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePick}
      // A tap on a labelled place fires this instead of onPress.
      onPoiClick={handlePick}
    >
      {pin && (
        <Marker
          coordinate={toLatLng(pin)}
          pinColor={colors.primary}
          draggable={isInteractive}
          onDragEnd={handlePick}
        />
      )}
    </MapView>
  );
}

/** Null in a build without a Maps key for this platform, where the native view would crash. */
export const googleMapPicker: MapPicker | null = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[
  Platform.OS
]
  ? GoogleMap
  : null;
