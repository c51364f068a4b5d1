import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { getInitials } from "@/utils/get-initials";

const AVATAR_COLORS = ["#F2B48C", "#9CC7EA", "#A8D8B9", "#DDB0E6", "#E8D490", "#F0A9B4"];

function getAvatarColor(userId: string) {
  const hash = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

type AvatarProps = { name: string; userId: string | null; size?: number };

export function Avatar({ name, userId, size = 36 }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(userId ?? "") }}
    >
      <Text
        variant="span"
        allowFontScaling={false}
        className="font-sans-semibold text-on-primary"
        style={{ fontSize: Math.round(size * 0.37) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
