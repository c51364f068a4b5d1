import IconMovie from "@tabler/icons-react-native/IconMovie";
import { Image } from "expo-image";
import { View } from "react-native";

import { ViewfinderCorners } from "@/components/frame/viewfinder-corners";
import { useImageSource } from "@/hooks/use-images";
import type { ProjectSummary } from "@/lib/api/types";
import { colors } from "@/lib/theme";

const PORTRAIT_RATIOS = ["9:16", "4:5"];
const PORTRAIT_COLUMN_COUNT = 4;

/** One wide image, or a strip of up to four for a portrait project. */
export function ProjectCover({ project }: { project: ProjectSummary }) {
  const isPortrait = PORTRAIT_RATIOS.includes(project.aspectRatio);
  const imageIds = project.coverImageIds.slice(0, isPortrait ? PORTRAIT_COLUMN_COUNT : 1);

  return (
    <View aria-hidden className="bg-surface-elevated flex-1 flex-row gap-px overflow-hidden">
      {imageIds.length === 0 && <EmptyCover />}
      {imageIds.map((imageId) => (
        <CoverImage
          key={imageId}
          projectId={project.id}
          imageId={imageId}
          size={imageIds.length > 1 ? "thumbnail" : "full"}
        />
      ))}
    </View>
  );
}

function EmptyCover() {
  return (
    <View className="bg-primary-subtle flex-1 items-center justify-center">
      <ViewfinderCorners size={14} color={colors.input} />
      <IconMovie size={36} color={colors.primary} strokeWidth={1.25} />
    </View>
  );
}

function CoverImage(props: Parameters<typeof useImageSource>[0]) {
  const source = useImageSource(props);
  return <Image accessibilityLabel="" source={source} transition={150} style={{ flex: 1 }} />;
}
