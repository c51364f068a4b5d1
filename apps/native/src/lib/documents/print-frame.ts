import type { AspectRatio, ShotSize } from "@/lib/api/types";
import { Html, html } from "@/lib/documents/html";
import { parseAspectRatio } from "@/lib/frame/aspect-ratio";
import { renderFramingSvg } from "@/lib/frame/framing-svg";

type PrintFrame = { imageUri: string | null; shotSize: ShotSize; aspectRatio: AspectRatio };

/** Render a shot's image, or its framing diagram, at the width of the parent element. */
export function renderPrintFrame({ imageUri, shotSize, aspectRatio }: PrintFrame): Html {
  return html`<div class="frame" style="aspect-ratio: ${parseAspectRatio(aspectRatio)}">
    ${imageUri ? html`<img src="${imageUri}" alt="" />` : new Html(renderFramingSvg(shotSize, aspectRatio))}
  </div>`;
}
