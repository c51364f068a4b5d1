import type { Asset } from "expo-asset";

export async function getFontUrl(font: Asset): Promise<string> {
  return new URL(font.uri, window.location.href).href;
}
