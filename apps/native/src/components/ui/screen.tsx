import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { cn } from "@/utils/cn";

export type VerticalEdge = "top" | "bottom";

type ScreenProps = ViewProps & {
  /** The safe-area edges to pad. A screen without a header adds "top". */
  edges?: readonly VerticalEdge[];
  maxWidth?: number;
};

/** A screen that does not scroll, or that holds its own list. */
export function Screen({ edges = ["bottom"], maxWidth, className, style, ...props }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="bg-background flex-1"
      style={{
        paddingTop: edges.includes("top") ? insets.top : 0,
        paddingBottom: edges.includes("bottom") ? insets.bottom : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View
        className={cn("w-full flex-1 self-center", className)}
        style={[{ maxWidth }, style]}
        {...props}
      />
    </View>
  );
}
