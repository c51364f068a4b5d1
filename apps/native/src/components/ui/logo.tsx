import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

export function LogoMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={250} fill={colors.primary} />
      <Path
        fill={colors.background}
        transform="rotate(-12 212 420)"
        d="M244 292h124l-64 128h-92v-96a32 32 0 0 1 32-32zM444 292h136l-64 128H380zM656 292h124a32 32 0 0 1 32 32v64a32 32 0 0 1-32 32H592z"
      />
      <Path
        fill={colors.background}
        d="M212 450h600v304a72 72 0 0 1-72 72H284a72 72 0 0 1-72-72z"
      />
      <Path
        fill="none"
        stroke={colors.foreground}
        strokeWidth={36}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M296 596v-68h80M728 596v-68h-80M296 680v68h80M728 680v68h-80"
      />
    </Svg>
  );
}

/** The mark beside the product name. `size` is the mark's edge length. */
export function Logo({ size = 28 }: { size?: number }) {
  return (
    <View className="flex-row items-center" style={{ gap: size * 0.28 }}>
      <LogoMark size={size} />
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.8, lineHeight: size }}
      >
        Takeboard
      </Text>
    </View>
  );
}
