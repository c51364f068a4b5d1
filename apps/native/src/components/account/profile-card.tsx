import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import type { User } from "@/lib/api/types";
import { colors } from "@/lib/theme";

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation("account");
  const router = useRouter();

  return (
    <PressableScale
      aria-label={`${t("title")}, ${user.displayName}, ${user.email}`}
      onPress={() => router.push("/account")}
    >
      <Card className="flex-row items-center gap-3 p-3.5">
        <Avatar name={user.displayName} userId={user.id} size={52} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <IconChevronRight size={18} color={colors.muted} />
      </Card>
    </PressableScale>
  );
}
