import IconMapPinFilled from "@tabler/icons-react-native/IconMapPinFilled";
import { useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import type { MapPickerProps } from "@/lib/map/map-picker";
import { colors } from "@/lib/theme";

import { HarbourDrawing } from "./harbour-drawing";

const DEFAULT_CENTER = { lat: 50.7962, lng: -1.1087 };
const DEGREES_PER_POINT = 0.00005;
const PIN_SIZE = 36;

/** A stand-in that needs no key or network. It draws one harbour, but taps give real coordinates. */
export function OfflineMap({ pin, center, onPick }: MapPickerProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { lat, lng } = center ?? DEFAULT_CENTER;

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    onPick?.({
      lat: lat - (nativeEvent.locationY - size.height / 2) * DEGREES_PER_POINT,
      lng: lng + (nativeEvent.locationX - size.width / 2) * DEGREES_PER_POINT,
    });
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, { overflow: "hidden" }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => onPick !== undefined}
      onResponderRelease={handleRelease}
    >
      <View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
        <HarbourDrawing {...size} />
        {pin && (
          <View
            testID="map-pin"
            style={{
              position: "absolute",
              left: size.width / 2 + (pin.lng - lng) / DEGREES_PER_POINT - PIN_SIZE / 2,
              top: size.height / 2 - (pin.lat - lat) / DEGREES_PER_POINT - PIN_SIZE,
            }}
          >
            <IconMapPinFilled size={PIN_SIZE} color={colors.primary} />
          </View>
        )}
      </View>
    </View>
  );
}
