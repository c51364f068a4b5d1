import type { ReactNode } from "react";

export type SidebarFrameProps = { scope: "app" | "project"; children: ReactNode };

/** Phones and tablets navigate with the system tab bar. The web twin adds a sidebar. */
export function SidebarFrame({ children }: SidebarFrameProps): ReactNode {
  return children;
}
