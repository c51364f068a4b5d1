import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import type { AspectRatio, ShotSize } from "@/lib/api/types";
import { getFramingPaths } from "@/lib/frame/framing-paths";

const GRID_COLOR = "#2E323D";

interface FramingDiagramProps {
  shotSize: ShotSize;
  /** The diagram is cropped when its parent has another shape. */
  aspectRatio?: AspectRatio;
  color?: string;
  backgroundColor?: string;
  hasGrid?: boolean;
}

/** Fills its parent with a silhouette that shows how much of the subject `shotSize` frames. */
export function FramingDiagram({
  shotSize,
  aspectRatio = "16:9",
  color = "#666D7E",
  backgroundColor = "#1B1E26",
  hasGrid = true,
}: FramingDiagramProps) {
  const { viewBox, grid, subject, cutouts, transform } = getFramingPaths(shotSize, aspectRatio);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor, pointerEvents: "none" }]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        {hasGrid && <Path d={grid} stroke={GRID_COLOR} vectorEffect="non-scaling-stroke" />}
        <G transform={transform}>
          <Path d={subject} fill={color} />
          <Path d={cutouts} fill={backgroundColor} fillRule="evenodd" />
        </G>
      </Svg>
    </View>
  );
}
