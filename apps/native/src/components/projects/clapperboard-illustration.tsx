import Svg, { ClipPath, Defs, G, Path, Rect } from "react-native-svg";

import { colors } from "@/lib/theme";

export function ClapperboardIllustration() {
  return (
    <Svg aria-hidden width={236} height={200} viewBox="0 0 236 200">
      <Defs>
        <ClipPath id="clapper">
          <Rect x={2} y={42} width={232} height={22} rx={6} />
        </ClipPath>
      </Defs>
      <G transform="rotate(-10 2 64)">
        <G clipPath="url(#clapper)">
          <Rect x={2} y={42} width={232} height={22} fill={colors.surfaceElevated} />
          <Path
            fill={colors.foreground}
            d="M2 42h36l-12 22H2zM74 42h36l-12 22H62zM146 42h36l-12 22h-36zM218 42h16v22h-28z"
          />
        </G>
      </G>
      <Rect x={2} y={70} width={232} height={130} rx={12} fill={colors.primaryTint} />
      <Path
        stroke={colors.primary}
        strokeOpacity={0.25}
        d="M79 70v130M157 70v130M2 113h232M2 157h232"
      />
      <Rect x={94} y={85} width={48} height={55} rx={24} fill={colors.primary} />
      <Path fill={colors.primary} d="M59 200v-27a28 28 0 0 1 28-28h62a28 28 0 0 1 28 28v27z" />
      <Path
        fill="none"
        stroke={colors.foreground}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M13 94V81h13M210 81h13v13M13 176v13h13M210 189h13v-13"
      />
    </Svg>
  );
}
