import { getFontUrl } from "@/lib/documents/font-url";
import { appendStyles } from "@/lib/documents/print-document";
import { renderFontFaces } from "@/lib/font-faces";

/** Add the app's fonts to `documentHtml`. Chinese text uses the system's fonts. */
export async function embedFonts(documentHtml: string): Promise<string> {
  return appendStyles(documentHtml, await renderFontFaces(getFontUrl));
}
