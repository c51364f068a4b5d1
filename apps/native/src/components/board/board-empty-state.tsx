import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Frame } from "@/components/frame/frame";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenTitle } from "@/components/ui/screen-title";
import { usePermissions, useProjectId } from "@/hooks/use-project";

const ILLUSTRATION = (
  <View className="w-[248px] flex-row flex-wrap gap-2">
    {(["ELS", "MS", "CU", "INSERT"] as const).map((shotSize) => (
      <Frame
        key={shotSize}
        shotSize={shotSize}
        aspectRatio="16:9"
        className="w-30 rounded-[10px]"
      />
    ))}
  </View>
);

export function BoardEmptyState() {
  const { t } = useTranslation(["board", "common"]);
  const projectId = useProjectId();
  const { canEdit } = usePermissions();

  return (
    <ScrollView contentContainerClassName="grow">
      <ScreenTitle title={t("common:navigation.board")} className="px-4" />
      <EmptyState
        illustration={ILLUSTRATION}
        title={t("empty.title")}
        message={t(canEdit ? "empty.editorMessage" : "empty.readerMessage")}
        action={
          canEdit && (
            <Button
              label={t("empty.action")}
              icon={IconPlus}
              onPress={() => router.navigate(`/projects/${projectId}/shot-list`)}
            />
          )
        }
      />
    </ScrollView>
  );
}
