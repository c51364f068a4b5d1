import { getFontUrl } from "@/lib/documents/font-url";
import { renderFontFaces } from "@/lib/font-faces";

/** Declare the fonts in a style element, which the long image's copy of the page inherits. */
export async function loadFonts(): Promise<void> {
  const style = document.createElement("style");
  style.textContent = await renderFontFaces(getFontUrl);
  document.head.append(style);
}
