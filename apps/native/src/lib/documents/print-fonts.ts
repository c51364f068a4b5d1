import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_400Regular_Italic } from "@expo-google-fonts/dm-sans/400Regular_Italic";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { GeistMono_600SemiBold } from "@expo-google-fonts/geist-mono/600SemiBold";
import { Asset } from "expo-asset";

import { getFontUrl } from "@/lib/documents/font-url";
import { appendStyles } from "@/lib/documents/print-document";

const FONT_FACES = [
  { family: "DM Sans", weight: 400, style: "normal", module: DMSans_400Regular },
  { family: "DM Sans", weight: 400, style: "italic", module: DMSans_400Regular_Italic },
  { family: "DM Sans", weight: 600, style: "normal", module: DMSans_600SemiBold },
  { family: "DM Serif Display", weight: 400, style: "normal", module: DMSerifDisplay_400Regular },
  { family: "Geist Mono", weight: 400, style: "normal", module: GeistMono_400Regular },
  { family: "Geist Mono", weight: 600, style: "normal", module: GeistMono_600SemiBold },
];

/** Add the app's fonts to `documentHtml`. Chinese text uses the system's fonts. */
export async function embedFonts(documentHtml: string): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(
      async ({ family, weight, style, module }) => `@font-face {
        font-family: "${family}"; font-weight: ${weight}; font-style: ${style}; font-display: swap;
        src: url("${await getFontUrl(Asset.fromModule(module))}");
      }`,
    ),
  );
  return appendStyles(documentHtml, rules.join(""));
}
