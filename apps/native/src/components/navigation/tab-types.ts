import type { Href } from "expo-router";
import type { AndroidSymbol, SFSymbol } from "expo-symbols";

import type { IconComponent } from "@/components/ui/icon";

export type Tab = {
  /** The route's name in its tab layout. */
  name: string;
  label: string;
  href: Href;
  icon: IconComponent;
  sfSymbol: SFSymbol;
  materialSymbol: AndroidSymbol;
  badge?: string;
};
