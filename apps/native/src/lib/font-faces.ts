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

/** Return the `@font-face` rules of the app's fonts, with each file at the URL from `getUrl`. */
export async function renderFontFaces(getUrl: (font: Asset) => Promise<string>): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(
      async ({ family, weight, style, asset }) => `@font-face {
        font-family: "${family}"; font-weight: ${weight}; font-style: ${style}; font-display: swap;
        src: url("${await getUrl(Asset.fromModule(asset))}");
      }`,
    ),
  );
  return rules.join("");
}
