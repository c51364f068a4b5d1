import { View } from "react-native";

import { colors } from "@/lib/theme";

const CORNER_CLASS_NAMES = [
  "absolute top-0 left-0 rounded-tl",
  "absolute top-0 right-0 rounded-tr",
  "absolute bottom-0 left-0 rounded-bl",
  "absolute right-0 bottom-0 rounded-br",
];

interface ViewfinderCornersProps {
  size?: number;
  inset?: number;
  color?: string;
}

/** Overlays its parent with four corner marks. */
export function ViewfinderCorners({
  size = 18,
  inset = 12,
  color = colors.foreground,
}: ViewfinderCornersProps) {
  const borderWidth = size / 9;

  return (
    <View style={{ position: "absolute", inset, pointerEvents: "none" }}>
      {CORNER_CLASS_NAMES.map((className, index) => (
        <View
          key={className}
          className={className}
          style={[
            { width: size, height: size, borderColor: color },
            index < 2 ? { borderTopWidth: borderWidth } : { borderBottomWidth: borderWidth },
            index % 2 === 0 ? { borderLeftWidth: borderWidth } : { borderRightWidth: borderWidth },
          ]}
        />
      ))}
    </View>
  );
}
