import IconDots from "@tabler/icons-react-native/IconDots";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-button";
import { Menu, type MenuItem } from "@/components/ui/menu";

type MenuButtonProps = { items: readonly MenuItem[]; label?: string; icon?: IconComponent };

/** The round "…" button that opens a menu. */
export function MenuButton({ items, label, icon = IconDots }: MenuButtonProps) {
  const { t } = useTranslation("common");
  return (
    <Menu items={items} label={label ?? t("more")}>
      <View className="size-11 items-center justify-center">
        <IconCircle icon={icon} />
      </View>
    </Menu>
  );
}
