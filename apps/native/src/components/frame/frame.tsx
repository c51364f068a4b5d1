import { Image, type ImageSource } from "expo-image";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { FramingDiagram } from "@/components/frame/framing-diagram";
import type { AspectRatio, ShotSize } from "@/lib/api/types";
import { parseAspectRatio } from "@/lib/frame/aspect-ratio";
import { cn } from "@/utils/cn";

export interface FrameProps {
  source?: ImageSource | null;
  shotSize: ShotSize;
  /** Without it, `className` or `style` must give the frame both dimensions. */
  aspectRatio?: AspectRatio;
  /** False leaves a frame without an image blank, where it is too narrow for a diagram. */
  hasDiagram?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  /** Overlays, positioned against the frame. */
  children?: ReactNode;
}

/** Shows a reference image, or the framing diagram when there is none or it fails to load. */
export function Frame({
  source,
  shotSize,
  aspectRatio,
  hasDiagram = true,
  className,
  style,
  children,
}: FrameProps) {
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);

  return (
    <View
      className={cn("overflow-hidden bg-surface-elevated", className)}
      style={[aspectRatio && { aspectRatio: parseAspectRatio(aspectRatio) }, style]}
    >
      {source && source !== failedSource ? (
        <Image
          testID="frame-image"
          source={source}
          recyclingKey={source.cacheKey ?? source.uri}
          contentFit="cover"
          accessible={false}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
          onError={() => setFailedSource(source)}
        />
      ) : (
        hasDiagram && <FramingDiagram shotSize={shotSize} aspectRatio={aspectRatio} />
      )}
      {children}
    </View>
  );
}
