import { type Html, html } from "@/lib/documents/html";

/** Render the path data of a Tabler outline icon in the current text size and color. */
export function renderPrintIcon(pathData: string): Html {
  return html`<svg class="icon" viewBox="0 0 24 24"><path d="${pathData}" /></svg>`;
}
