import IconSelector from "@tabler/icons-react-native/IconSelector";
import { View } from "react-native";

import { RoleBadge } from "@/components/projects/role-badge";
import { Menu, type MenuItem } from "@/components/ui/menu";
import type { Role } from "@/lib/api/types";
import { colors } from "@/lib/theme";

type RoleMenuProps = { role: Role; label: string; items: MenuItem[] };

/** A role badge that opens a menu. */
export function RoleMenu({ role, label, items }: RoleMenuProps) {
  return (
    <Menu label={label} items={items}>
      <View className="min-h-11 flex-row items-center gap-1">
        <RoleBadge role={role} />
        <IconSelector size={16} color={colors.muted} />
      </View>
    </Menu>
  );
}
