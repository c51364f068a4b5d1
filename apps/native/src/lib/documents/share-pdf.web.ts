import { appendStyles } from "@/lib/documents/print-document";
import { embedFonts } from "@/lib/documents/print-fonts";
import type { SharedPdf } from "@/lib/documents/shared-files";

const FRAME_ID = "print-frame";

// Printing lays the document out for the page, so a layout for the hidden frame would be discarded.
const FRAME_STYLES = "@media screen { body { display: none; } }";

function removePreviousFrame(): void {
  const frame = document.querySelector<HTMLIFrameElement>(`#${FRAME_ID}`);
  for (const image of Array.from(frame?.contentDocument?.images ?? []))
    URL.revokeObjectURL(image.src);
  frame?.remove();
}

/** Open the browser's print dialog for `html`, where the user saves it as a PDF. */
export async function sharePdf({ html, fileName }: SharedPdf): Promise<void> {
  // `print()` returns before the dialog closes in some browsers, so a frame stays until the next.
  removePreviousFrame();

  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = appendStyles(await embedFonts(html), FRAME_STYLES);
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });

  const frameWindow = frame.contentWindow;
  if (!frameWindow) return;
  // Without a layout, nothing requests the fonts. A font that fails prints in its fallback.
  await Promise.allSettled(Array.from(frameWindow.document.fonts, (font) => font.load()));

  // Browsers propose the top-level document's title as the file name.
  const appTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, "");
  frameWindow.print();
  document.title = appTitle;
}
