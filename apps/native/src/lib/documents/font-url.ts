import type { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** The print web view cannot read `file://` URLs, so the font is inlined. */
export async function getFontUrl(font: Asset): Promise<string> {
  const { localUri, uri } = await font.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}
