import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { useImageSource } from "@/hooks/use-images";
import { useProjectId } from "@/hooks/use-project";

/** Fills its parent with an image of the entry row. */
export function EntryImage({ imageId }: { imageId: string }) {
  const source = useImageSource({ projectId: useProjectId(), imageId, size: "full" });
  return (
    <Image
      source={source}
      accessibilityLabel=""
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
