import { Children, Fragment, isValidElement } from "react";
import { View, type ViewProps } from "react-native";

import { cn } from "@/utils/cn";

type CardProps = ViewProps & {
  /** Draws a hairline between the direct children. */
  divided?: boolean;
};

export function Card({ divided = false, className, style, children, ...props }: CardProps) {
  return (
    <View
      className={cn("border-border bg-card overflow-hidden rounded-xl border", className)}
      style={[{ borderCurve: "continuous" }, style]}
      {...props}
    >
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={cn("bg-border h-px", className)} />;
}
