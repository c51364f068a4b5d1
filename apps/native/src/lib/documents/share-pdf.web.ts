import { embedFonts } from "@/lib/documents/print-fonts";
import type { SharedPdf } from "@/lib/documents/shared-files";

const FRAME_ID = "print-frame";

/** Open the browser's print dialog for `html`, where the user saves it as a PDF. */
export async function sharePdf({ html, fileName }: SharedPdf): Promise<void> {
  // `print()` returns before the dialog closes in some browsers, so a frame stays until the next.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = await embedFonts(html);
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });

  const frameWindow = frame.contentWindow;
  if (!frameWindow) return;
  await frameWindow.document.fonts.ready;

  // Browsers propose the top-level document's title as the file name.
  const appTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, "");
  frameWindow.print();
  document.title = appTitle;
}
