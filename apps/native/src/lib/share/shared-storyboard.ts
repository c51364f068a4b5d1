import type { ImageSource } from "expo-image";

import { getApiUrl } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

export type SharedStoryboard = Schemas["SharedStoryboard"];
export type SharedScene = Schemas["SharedScene"];
export type SharedShot = Schemas["SharedShot"];

export function getSharedImageSource(
  token: string,
  { imageId }: SharedShot,
  size: "thumbnail" | "full",
): ImageSource | null {
  if (!imageId) return null;
  return { uri: `${getApiUrl()}/api/v1/share-links/${token}/images/${imageId}/${size}` };
}
