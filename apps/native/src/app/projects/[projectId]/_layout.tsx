import { useLocalSearchParams } from "expo-router";

import { ProjectStack } from "@/components/navigation/project-stack";
import { SidebarFrame } from "@/components/navigation/sidebar-frame";
import { ProjectProvider } from "@/components/sync/project-provider";

export const unstable_settings = { anchor: "(tabs)" };

export default function ProjectLayout() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();

  return (
    <ProjectProvider projectId={projectId}>
      <SidebarFrame scope="project">
        <ProjectStack />
      </SidebarFrame>
    </ProjectProvider>
  );
}
