import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

import { confirm } from "@/lib/confirm";
import { i18n } from "@/lib/i18n";
import { MAX_IMAGES_PER_SHOT } from "@/lib/shots/fields";
import { toast } from "@/lib/toast";

export type ImageOrigin = "library" | "camera";
export type PickedImage = { uri: string };

function showLimitError(): void {
  toast.error(i18n.t("image.limit", { ns: "shots", limit: MAX_IMAGES_PER_SHOT }));
}

/** Returns the `images` that fit beside `existingCount` others, and reports any that do not. */
export function limitImages(images: readonly PickedImage[], existingCount: number): PickedImage[] {
  const availableCount = Math.max(MAX_IMAGES_PER_SHOT - existingCount, 0);
  if (images.length > availableCount) showLimitError();
  return images.slice(0, availableCount);
}

async function explainDeniedCamera(): Promise<void> {
  const t = i18n.getFixedT(null, "shots");
  const isConfirmed = await confirm({
    title: t("image.cameraDeniedTitle"),
    message: t("image.cameraDeniedMessage"),
    confirmLabel: t("image.openSettings"),
  });
  if (isConfirmed) await Linking.openSettings();
}

async function takePhoto(): Promise<PickedImage[]> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) {
    await explainDeniedCamera();
    return [];
  }
  return (await ImagePicker.launchCameraAsync({ mediaTypes: "images" })).assets ?? [];
}

// The system photo picker runs out of process and needs no permission.
async function choosePhotos(selectionLimit: number): Promise<PickedImage[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
  return result.assets ?? [];
}

/** Opens the picker or camera for a shot with `existingCount` images. Empty if cancelled or failed. */
export async function pickImages(
  origin: ImageOrigin,
  existingCount: number,
): Promise<PickedImage[]> {
  if (existingCount >= MAX_IMAGES_PER_SHOT) {
    showLimitError();
    return [];
  }
  try {
    return await (origin === "camera"
      ? takePhoto()
      : choosePhotos(MAX_IMAGES_PER_SHOT - existingCount));
  } catch {
    toast.error(
      i18n.t(origin === "camera" ? "image.cameraUnavailable" : "image.unreadable", {
        ns: "shots",
      }),
    );
    return [];
  }
}
