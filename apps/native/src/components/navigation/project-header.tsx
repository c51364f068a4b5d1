import IconPointFilled from "@tabler/icons-react-native/IconPointFilled";
import { Stack, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useProjectMenu } from "@/components/navigation/use-project-menu";
import { useWideProjectHeader } from "@/components/navigation/use-wide-project-header";
import { Button } from "@/components/ui/button";
import { HeaderActions } from "@/components/ui/header-actions";
import { usePermissions, useProject } from "@/hooks/use-project";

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
            icon={IconPointFilled}
            variant="tint"
            size="sm"
            className="gap-1 pl-2.5"
            onPress={() => router.push(`/projects/${project.id}/on-set`)}
          />
        )}
      </HeaderActions>
    </>
  );
}
