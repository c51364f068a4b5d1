import { api, unwrapResponse } from "@/lib/api/client";
import { hasFile, readFileAsDataUri, writeFile } from "@/lib/images/file-store";
import { getImagePath, getOtherSize, type ImageReference } from "@/lib/images/image-path";
import { getSession } from "@/lib/session-state";

const downloadsByPath = new Map<string, Promise<void>>();

export function getSessionImagePath(image: ImageReference): string {
  return getImagePath(getSession()?.user.id ?? "signed-out", image);
}

async function downloadImage(image: ImageReference): Promise<void> {
  const path = getSessionImagePath(image);
  if (await hasFile(path)) return;

  const request = api.GET("/projects/{projectId}/images/{id}/{size}", {
    params: { path: { projectId: image.projectId, id: image.imageId, size: image.size } },
    // A copy in the browser's HTTP cache would outlive a sign-out.
    cache: "no-store",
    parseAs: "arrayBuffer",
  });
  const bytes = await unwrapResponse(request);
  const contentType = (await request).response.headers.get("Content-Type");
  // A captive portal answers 200 too, and its page must not be cached as the image.
  if (!contentType?.startsWith("image/"))
    throw new Error(`Image ${image.imageId} has Content-Type ${contentType}.`);
  // The path changes if the user signs out during the download.
  if (path === getSessionImagePath(image)) await writeFile(path, bytes);
}

/** Stores `image` on this device unless it is there already. Concurrent calls share one download. */
export function cacheImage(image: ImageReference): Promise<void> {
  const path = getSessionImagePath(image);
  const download =
    downloadsByPath.get(path) ?? downloadImage(image).finally(() => downloadsByPath.delete(path));
  downloadsByPath.set(path, download);
  return download;
}

/** Returns the path of `image`, or of its other size if it cannot be downloaded, or null. */
async function resolvePath(image: ImageReference): Promise<string | null> {
  const otherPath = getSessionImagePath({ ...image, size: getOtherSize(image.size) });
  try {
    await cacheImage(image);
    return getSessionImagePath(image);
  } catch {
    return (await hasFile(otherPath)) ? otherPath : null;
  }
}

/** For documents, which cannot reference local files. Returns null if the image is unavailable. */
export async function getImageDataUri(image: ImageReference): Promise<string | null> {
  const path = await resolvePath(image);
  return path === null ? null : readFileAsDataUri(path);
}
