import { Stack, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProjectMenu } from "@/components/navigation/use-project-menu";
import { useWideProjectHeader } from "@/components/navigation/use-wide-project-header";
import { Button } from "@/components/ui/button";
import { HeaderActions } from "@/components/ui/header-actions";
import { usePermissions, useProject } from "@/hooks/use-project";

function RecordingDot() {
  return <View className="bg-primary mr-0.5 size-2.5 rounded-full" />;
}

/** Sets the header that the project's five tabs share. */
export function ProjectHeader() {
  const { t } = useTranslation("common");
  const router = useRouter();
  const project = useProject();
  const { canTrack } = usePermissions();
  const menuItems = useProjectMenu();
  const wideHeader = useWideProjectHeader(menuItems);

  return (
    <>
      <Stack.Screen
        options={{
          title: wideHeader?.title ?? project.title,
          headerLargeTitleEnabled: wideHeader !== null,
        }}
      />
      <HeaderActions menuItems={menuItems} menuLabel={t("navigation.projectMenu")}>
        {wideHeader?.actions}
        {canTrack && (
          <Button
            label={t("navigation.onSet")}
            icon={RecordingDot}
            variant="tint"
            size="sm"
            onPress={() => router.push(`/projects/${project.id}/on-set`)}
          />
        )}
      </HeaderActions>
    </>
  );
}
