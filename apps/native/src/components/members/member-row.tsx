import IconUserMinus from "@tabler/icons-react-native/IconUserMinus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RoleMenu } from "@/components/members/role-menu";
import { RoleRow } from "@/components/members/role-row";
import { ROLE_ICONS, RoleBadge } from "@/components/projects/role-badge";
import { Avatar } from "@/components/ui/avatar";
import type { MenuItem } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-connection";
import { useMemberActions } from "@/hooks/use-member-actions";
import { usePermissions } from "@/hooks/use-project";
import { useSession } from "@/hooks/use-session";
import type { Membership } from "@/lib/api/types";
import { ASSIGNABLE_ROLES } from "@/lib/members/invites";
import { getMemberName } from "@/lib/members/member-name";
import { cn } from "@/utils/cn";

type MemberRowProps = { member: Membership; isFirst: boolean; isLast: boolean };

export function MemberRow({ member, isFirst, isLast }: MemberRowProps) {
  const { t } = useTranslation(["members", "film"]);
  const { isOwner } = usePermissions();
  const isOnline = useIsOnline();
  const isCurrentUser = useSession()?.user.id === member.userId;
  const { role, isRemoving, changeRole, removeMember } = useMemberActions(member);
  const name = getMemberName(member);

  const menuItems: MenuItem[] = [
    ...ASSIGNABLE_ROLES.map((option) => ({
      id: option,
      label: t(`film:role.${option}`),
      icon: ROLE_ICONS[option],
      selected: option === role,
      disabled: !isOnline,
      onSelect: () => changeRole(option),
    })),
    {
      id: "remove",
      label: t("remove.action"),
      icon: IconUserMinus,
      systemImage: "person.badge.minus",
      destructive: true,
      disabled: !isOnline,
      onSelect: removeMember,
    },
  ];

  const roleControl =
    isOwner && !isCurrentUser ? (
      <RoleMenu
        role={role}
        label={t("manageMember", { name, role: t(`film:role.${role}`) })}
        items={menuItems}
      />
    ) : (
      <View className={isOwner ? "pr-5" : "pr-0.5"}>
        <RoleBadge role={role} />
      </View>
    );

  return (
    <RoleRow
      testID={`member-${member.userId}`}
      avatar={<Avatar name={name} userId={member.userId} size={38} />}
      roleControl={roleControl}
      className={cn(
        "border-border bg-card border-x border-b",
        isFirst && "rounded-t-xl border-t",
        isLast && "rounded-b-xl",
        isRemoving && "opacity-50",
      )}
    >
      <View className="flex-row flex-wrap gap-x-1">
        <Text numberOfLines={2} className="font-sans-medium shrink">
          {name}
        </Text>
        {isCurrentUser && <Text className="text-muted">{t("you")}</Text>}
      </View>
      <Text variant="secondary" numberOfLines={1}>
        {member.email}
      </Text>
    </RoleRow>
  );
}
