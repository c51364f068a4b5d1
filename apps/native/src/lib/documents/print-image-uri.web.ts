import { getFileUri } from "@/lib/images/file-store";
import { getImageDataUri, getSessionImagePath } from "@/lib/images/image-cache";
import type { ImageReference } from "@/lib/images/image-path";

/**
 * Returns an object URL for a stored `image`, which keeps its bytes out of the markup. `sharePdf`
 * revokes it. Any other image is downloaded and inlined, or null if it is unavailable.
 */
export async function getPrintImageUri(image: ImageReference): Promise<string | null> {
  return (await getFileUri(getSessionImagePath(image))) ?? getImageDataUri(image);
}
