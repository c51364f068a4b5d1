import IconMovie from "@tabler/icons-react-native/IconMovie";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { OnSetRun } from "@/hooks/use-on-set-run";
import { useProjectId } from "@/hooks/use-project";
import { EMPTY_FILTER } from "@/lib/on-set/run";

export function OnSetEmptyState({ run }: { run: OnSetRun }) {
  const { t } = useTranslation("onSet");
  const projectId = useProjectId();

  if (run.filter.dayId === null && run.filter.sceneId === null) {
    return (
      <EmptyState
        icon={IconMovie}
        title={t("empty.title")}
        message={t("empty.message")}
        action={
          <Button
            variant="secondary"
            label={t("empty.openShotList")}
            onPress={() => router.dismissTo(`/projects/${projectId}/shot-list`)}
          />
        }
      />
    );
  }
  return (
    <EmptyState
      icon={IconMovie}
      title={t("empty.filteredTitle")}
      message={t("empty.filteredMessage")}
      action={
        <Button label={t("empty.clearFilter")} onPress={() => run.changeFilter(EMPTY_FILTER)} />
      }
    />
  );
}
