import type { ComponentType } from "react";

/** A Tabler icon, or a component with the same props. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
