import { APIProvider, Map, Marker, useMap } from "@vis.gl/react-google-maps";
import { useEffect } from "react";

import type { MapPicker, MapPickerProps } from "@/lib/map/map-picker";
import { PLACE_ZOOM, WORLD_VIEW } from "@/lib/map/zoom";

const API_KEY = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY ?? "";

function CameraFollower({ center }: Pick<MapPickerProps, "center">) {
  const map = useMap();
  useEffect(() => {
    if (center) map?.moveCamera({ center, zoom: PLACE_ZOOM });
  }, [map, center]);
  return null;
}

function GoogleMap({ pin, center, onPick }: MapPickerProps) {
  return (
    <APIProvider apiKey={API_KEY}>
      <Map
        style={{ position: "absolute", inset: 0 }}
        colorScheme="DARK"
        defaultCenter={center ?? WORLD_VIEW.center}
        defaultZoom={center ? PLACE_ZOOM : WORLD_VIEW.zoom}
        gestureHandling={onPick ? "greedy" : "none"}
        keyboardShortcuts={onPick !== undefined}
        clickableIcons={false}
        disableDefaultUI
        onClick={({ detail }) => detail.latLng && onPick?.(detail.latLng)}
      >
        {pin && <Marker position={pin} clickable={false} />}
        <CameraFollower center={center} />
      </Map>
    </APIProvider>
  );
}

/** Null in a build without a Maps key. */
export const googleMapPicker: MapPicker | null = API_KEY ? GoogleMap : null;
