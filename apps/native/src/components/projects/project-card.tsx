import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProjectCover } from "@/components/projects/project-cover";
import { RoleBadge } from "@/components/projects/role-badge";
import { Card } from "@/components/ui/card";
import { PressableScale } from "@/components/ui/pressable-scale";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { ProjectSummary } from "@/lib/api/types";
import { formatRuntime } from "@/lib/format/duration";
import { getAccountData } from "@/lib/sync/account-data";

export const COVER_CLASS_NAME = "aspect-[3/1] md:aspect-[2/1]";

export function ProjectCard({ project }: { project: ProjectSummary }) {
  const { t } = useTranslation(["film", "projects"]);
  const router = useRouter();
  const { completedShotCount: completed, shotCount: total } = project;
  const progressLabel = total === 0 ? t("projects:noShots") : t("progress", { completed, total });

  return (
    <PressableScale
      aria-label={`${project.title}, ${t(`role.${project.role}`)}, ${progressLabel}`}
      onPressIn={() => void getAccountData()?.engine.getProject(project.id).preload()}
      onPress={() => router.navigate(`/projects/${project.id}/shot-list`)}
    >
      <Card className="web:hover:border-input">
        <View className={COVER_CLASS_NAME}>
          <ProjectCover project={project} />
        </View>
        <View className="gap-1.5 px-3.5 pt-2.5 pb-3">
          <View className="flex-row items-center gap-3">
            <Text variant="heading" numberOfLines={2} className="min-w-0 flex-1">
              {project.title}
            </Text>
            <RoleBadge role={project.role} />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="mono" className="text-muted min-w-24">
              {project.aspectRatio} · {formatRuntime(project.durationSec)}
            </Text>
            <ProgressBar
              progress={total === 0 ? 0 : completed / total}
              label={progressLabel}
              className="flex-1"
            />
            <Text variant="caption" className="text-foreground min-w-18 text-right">
              {progressLabel}
            </Text>
          </View>
        </View>
      </Card>
    </PressableScale>
  );
}
