import { File } from "expo-file-system";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

export type CapturedView = Parameters<typeof captureRef>[0];
export type PixelSize = { width: number; height: number };

/** Returns `view` as JPEG bytes of the given size. */
export async function captureView(
  view: CapturedView,
  { width, height }: PixelSize,
): Promise<Uint8Array<ArrayBuffer>> {
  // iOS takes the size in points, and Android in pixels.
  const unit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const path = await captureRef(view, {
    format: "jpg",
    quality: 0.9,
    width: width / unit,
    height: height / unit,
  });
  // iOS returns a path, and Android a URI.
  const bytes = await new File(Platform.OS === "ios" ? `file://${path}` : path).bytes();
  releaseCapture(path);
  return bytes;
}
