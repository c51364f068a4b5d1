import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_400Regular_Italic } from "@expo-google-fonts/dm-sans/400Regular_Italic";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { GeistMono_600SemiBold } from "@expo-google-fonts/geist-mono/600SemiBold";
import { Asset } from "expo-asset";

import { fontFamilies } from "@/lib/theme";

const FONT_FACES = [
  { family: fontFamilies.sans, weight: "400", style: "normal", asset: DMSans_400Regular },
  { family: fontFamilies.sans, weight: "400", style: "italic", asset: DMSans_400Regular_Italic },
  { family: fontFamilies.sans, weight: "500", style: "normal", asset: DMSans_500Medium },
  { family: fontFamilies.sans, weight: "600", style: "normal", asset: DMSans_600SemiBold },
  {
    family: fontFamilies.display,
    weight: "400",
    style: "normal",
    asset: DMSerifDisplay_400Regular,
  },
  { family: fontFamilies.mono, weight: "400", style: "normal", asset: GeistMono_400Regular },
  { family: fontFamilies.mono, weight: "600", style: "normal", asset: GeistMono_600SemiBold },
];

/** Register the font faces. The browser downloads each one when text first uses it. */
export function loadFonts(): void {
  for (const { family, weight, style, asset } of FONT_FACES) {
    const source = `url("${Asset.fromModule(asset).uri}")`;
    document.fonts.add(new FontFace(family, source, { weight, style, display: "swap" }));
  }
}
