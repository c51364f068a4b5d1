import { api, unwrapResponse } from "@/lib/api/client";
import { getFileUri, hasFile, readFileAsDataUri, writeFile } from "@/lib/images/file-store";
import { getImagePath, getOtherSize, type ImageReference } from "@/lib/images/image-path";
import { getSession } from "@/lib/session-state";

const urisByPath = new Map<string, string>();
const downloadsByPath = new Map<string, Promise<void>>();

function getPath(image: ImageReference): string {
  return getImagePath(getSession()?.user.id ?? "signed-out", image);
}

async function downloadImage(image: ImageReference): Promise<void> {
  const path = getPath(image);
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
  if (path === getPath(image)) await writeFile(path, bytes);
}

/** Stores `image` on this device unless it is there already. Concurrent calls share one download. */
export function cacheImage(image: ImageReference): Promise<void> {
  const path = getPath(image);
  const download =
    downloadsByPath.get(path) ?? downloadImage(image).finally(() => downloadsByPath.delete(path));
  downloadsByPath.set(path, download);
  return download;
}

/** Returns the path of `image`, or of its other size if it cannot be downloaded, or null. */
async function resolvePath(image: ImageReference): Promise<string | null> {
  const otherPath = getPath({ ...image, size: getOtherSize(image.size) });
  try {
    await cacheImage(image);
    return getPath(image);
  } catch {
    return (await hasFile(otherPath)) ? otherPath : null;
  }
}

/** Returns the URI of `image` if an earlier `loadImageUri` found it. */
export function getLoadedImageUri(image: ImageReference): string | null {
  return urisByPath.get(getPath(image)) ?? null;
}

/** Returns the URI of `image` if it is on this device, without a download. */
export async function loadImageUri(image: ImageReference): Promise<string | null> {
  const path = getPath(image);
  const uri = urisByPath.get(path) ?? (await getFileUri(path));
  if (uri && !urisByPath.has(path)) urisByPath.set(path, uri);
  return getLoadedImageUri(image);
}

export function forgetImageUris(directory: string): void {
  for (const path of urisByPath.keys()) {
    if (path.startsWith(`${directory}/`)) urisByPath.delete(path);
  }
}

/** For documents, which cannot reference local files. Returns null if the image is unavailable. */
export async function getImageDataUri(image: ImageReference): Promise<string | null> {
  const path = await resolvePath(image);
  return path === null ? null : readFileAsDataUri(path);
}
