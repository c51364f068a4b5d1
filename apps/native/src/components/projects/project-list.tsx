import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ProjectCard } from "@/components/projects/project-card";
import { ProjectsPlaceholder } from "@/components/projects/projects-placeholder";
import { useProjects } from "@/hooks/use-projects";
import { useRefreshControl } from "@/hooks/use-refresh-control";

const MIN_COLUMN_WIDTH = 380;
const MAX_COLUMN_COUNT = 4;

export function ProjectList({ header }: { header: ReactElement }) {
  const { data, refetch } = useProjects();
  const insets = useSafeAreaInsets();
  const fittingColumnCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);
  const refreshControl = useRefreshControl(() => refetch({ cancelRefetch: false }));

  return (
    <FlashList
      data={data}
      numColumns={Math.min(Math.max(fittingColumnCount, 1), MAX_COLUMN_COUNT)}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => (
        <View className="p-1.5">
          <ProjectCard project={item} />
        </View>
      )}
      // A project that moves to the top must scroll into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: insets.bottom + 12 }}
      ListHeaderComponent={<View className="gap-2 px-1.5 md:pt-3">{header}</View>}
      ListEmptyComponent={ProjectsPlaceholder}
      refreshControl={refreshControl}
    />
  );
}
