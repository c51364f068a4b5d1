import type { SFSymbol } from "expo-symbols";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { IconComponent } from "@/components/ui/icon";

export type MenuItem = {
  id: string;
  label: string;
  /** Drawn on the web. System menus cannot host React views. */
  icon?: IconComponent;
  /** Drawn on iOS. */
  systemImage?: SFSymbol;
  /** When defined, the item is a choice, with a check mark while true. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onSelect: () => void;
};

export type MenuProps = {
  items: readonly MenuItem[];
  /** The accessibility label of the trigger. Defaults to the trigger's text. */
  label?: string;
  /** The trigger is a row that fills the width of its parent. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** The look of the trigger. It must not be pressable, because the menu handles the press. */
  children: ReactNode;
};
