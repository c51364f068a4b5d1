import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { RoleBadge } from "@/components/projects/role-badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { AssignableRole } from "@/lib/members/invites";
import { colors } from "@/lib/theme";

// A longer title in large type would push the Join button off a small phone.
const MAX_LARGE_TITLE_LENGTH = 24;
const STRIPE_OFFSETS = [10, 70, 130, 190, 250, 310];
const STRIPES_PATH = STRIPE_OFFSETS.map((x) => `M${x} 0h30l16 20l-16 20h-30l16-20z`).join("");

/** The invite, drawn as a clapperboard with the project's title on its slate. */
export function InviteSlate({ title, role }: { title: string; role: AssignableRole }) {
  const { t } = useTranslation("members");

  return (
    <Card divided className="rounded-[20px]">
      <Svg aria-hidden width="100%" height={44} viewBox="0 0 360 40" preserveAspectRatio="none">
        <Rect width={360} height={40} fill={colors.primaryTint} />
        <Path d={STRIPES_PATH} fill={colors.primary} />
        <Rect y={19} width={360} height={2} fill={colors.card} />
      </Svg>
      <View className="gap-2 px-5 pt-5 pb-7">
        <Text variant="label">{t("link.project")}</Text>
        <Text
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "largeTitle"}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </View>
      <View className="gap-2 px-5 py-4">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label">{t("link.yourRole")}</Text>
          <RoleBadge role={role} />
        </View>
        <Text>{t(`roleDescription.${role}`)}</Text>
      </View>
    </Card>
  );
}
