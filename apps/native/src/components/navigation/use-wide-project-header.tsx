import type { ReactNode } from "react";

import type { MenuItem } from "@/components/ui/menu";

export type WideProjectHeader = { title: string; actions: ReactNode };

/** The native header is the same at every width. */
export function useWideProjectHeader(_menuItems: MenuItem[]): WideProjectHeader | null {
  return null;
}
