import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import type { Membership } from "@/lib/api/types";
import type { MemberMatch } from "@/lib/comments/mention-query";
import { cn } from "@/utils/cn";

type MentionOptionProps = MemberMatch<Membership> & {
  isActive: boolean;
  /** Another listed member has the same name, so the e-mail address is shown too. */
  isNameShared: boolean;
  onPress: () => void;
};

export function MentionOption({
  member,
  nameMatch,
  isActive,
  isNameShared,
  onPress,
}: MentionOptionProps) {
  const { t } = useTranslation("film");
  const { displayName, email } = member;
  const { start, end } = nameMatch ?? { start: 0, end: 0 };
  const roleLabel = t(`role.${member.role}`);

  return (
    <Pressable
      role="button"
      aria-label={[displayName, ...(isNameShared ? [email] : []), roleLabel].join(", ")}
      className={cn(
        "active:bg-selected min-h-12 flex-row items-center gap-2.5 rounded-[10px] px-2 py-1.5",
        isActive && "bg-selected",
      )}
      onPress={onPress}
    >
      <Avatar name={displayName} userId={member.userId} size={32} />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-sans-medium">
          {displayName.slice(0, start)}
          <Text variant="span" className="text-primary">
            {displayName.slice(start, end)}
          </Text>
          {displayName.slice(end)}
        </Text>
        {isNameShared && (
          <Text variant="caption" numberOfLines={1}>
            {email}
          </Text>
        )}
      </View>
      <Text variant="secondary">{roleLabel}</Text>
    </Pressable>
  );
}
