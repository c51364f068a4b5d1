import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderActions } from "@/components/ui/header-actions";
import { Screen } from "@/components/ui/screen";
import { useProjectId } from "@/hooks/use-project";

export function MissingShot() {
  const { t } = useTranslation("shots");
  const projectId = useProjectId();

  return (
    <Screen>
      {/* Removes the menu of a shot that was deleted while it was open. */}
      <HeaderActions />
      <EmptyState
        icon={IconMovieOff}
        title={t("detail.missingTitle")}
        message={t("detail.missingMessage")}
        action={
          <Button
            variant="secondary"
            label={t("detail.backToList")}
            onPress={() => router.dismissTo(`/projects/${projectId}/shot-list`)}
          />
        }
      />
    </Screen>
  );
}
