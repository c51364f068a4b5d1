import type { CapturedView, PixelSize } from "@/lib/exports/capture-view";
import { PART_WIDTH } from "@/lib/exports/long-image-layout";

/** view-shot renders at the screen's density and then resizes, which blurs text on a desktop. */
export async function captureView(
  view: CapturedView,
  { width }: PixelSize,
): Promise<Uint8Array<ArrayBuffer>> {
  const { default: html2canvas } = await import("html2canvas-pro");
  const element = view as HTMLElement;
  await document.fonts.ready;
  const canvas = await html2canvas(element, {
    scale: width / PART_WIDTH,
    logging: false,
    // html2canvas clones the page, so leave out the screens that are mounted beside `element`.
    ignoreElements: (other) =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
  });
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", 0.9),
  );
  if (!blob) throw new Error(`The ${canvas.width}×${canvas.height} canvas could not be encoded.`);
  return new Uint8Array(await blob.arrayBuffer());
}
