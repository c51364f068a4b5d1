import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

const FRAME_ROWS: number[][] = [
  [
    require("../../../assets/frames/frame-09.jpg"),
    require("../../../assets/frames/frame-07.jpg"),
    require("../../../assets/frames/frame-06.jpg"),
  ],
  [
    require("../../../assets/frames/frame-03.jpg"),
    require("../../../assets/frames/frame-02.jpg"),
    require("../../../assets/frames/frame-08.jpg"),
  ],
  [
    require("../../../assets/frames/frame-12.jpg"),
    require("../../../assets/frames/frame-04.jpg"),
    require("../../../assets/frames/frame-01.jpg"),
  ],
];

type FrameCollageProps = { frameWidth: number; className?: string };

/** Tilted rows of storyboard frames, anchored to the bottom edge and clipped at the others. */
export function FrameCollage({ frameWidth, className }: FrameCollageProps) {
  return (
    <View aria-hidden className={cn("overflow-hidden", className)}>
      <View
        className="absolute inset-x-0 items-center gap-2.5"
        style={{ bottom: frameWidth * 0.16, transform: [{ rotate: "-8deg" }] }}
      >
        {FRAME_ROWS.map((frames, rowIndex) => (
          <View
            key={rowIndex}
            className="flex-row gap-2.5"
            style={{ left: frameWidth * (rowIndex % 2 === 0 ? -0.25 : 0.04) }}
          >
            {frames.map((source, index) => (
              <Image
                key={index}
                source={source}
                style={{ width: frameWidth, aspectRatio: 16 / 9, borderRadius: 12 }}
              />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[`${colors.background}CC`, `${colors.background}00`]}
        style={{ height: "35%" }}
      />
    </View>
  );
}
