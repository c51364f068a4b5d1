import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { PAGE_MARGINS, PAGE_SIZE } from "@/lib/documents/page-layout";
import { appendStyles } from "@/lib/documents/print-document";
import { embedFonts } from "@/lib/documents/print-fonts";
import type { SharedPdf } from "@/lib/documents/shared-files";

// iOS takes its margins from the `margins` option and Android from `@page`. Never apply both.
const PLATFORM_STYLES = Platform.OS === "ios" ? "@page { margin: 0; }" : "";

/** Render `html` to an A4 PDF and open the share sheet. */
export async function sharePdf({ html, fileName }: SharedPdf): Promise<void> {
  const { uri } = await printToFileAsync({
    html: appendStyles(await embedFonts(html), PLATFORM_STYLES),
    ...PAGE_SIZE,
    margins: PAGE_MARGINS,
    // Android otherwise scales the document's text by the system font size.
    textZoom: 100,
  });
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: fileName,
  });
}
