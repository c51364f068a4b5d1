import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { FramingDiagram } from "@/components/frame/framing-diagram";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { usePermissions, useProjectId } from "@/hooks/use-project";
import { colors } from "@/lib/theme";

function FrameSequence() {
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-12 w-18 overflow-hidden rounded-md">
        <FramingDiagram shotSize="LS" />
      </View>
      <View className="h-19 w-30 overflow-hidden rounded-[10px]">
        <FramingDiagram
          shotSize="MS"
          color={colors.primary}
          backgroundColor={colors.primaryTint}
          hasGrid={false}
        />
      </View>
      <View className="h-12 w-18 overflow-hidden rounded-md">
        <FramingDiagram shotSize="CU" />
      </View>
    </View>
  );
}

export function ShotListEmpty({ header }: { header?: ReactNode }) {
  const { t } = useTranslation("shots");
  const projectId = useProjectId();
  const { canEdit } = usePermissions();

  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
    >
      {header}
      <EmptyState
        illustration={<FrameSequence />}
        title={t(canEdit ? "empty.title" : "empty.readOnlyTitle")}
        message={t(canEdit ? "empty.message" : "empty.readOnlyMessage")}
        action={
          canEdit && (
            <Button
              variant="secondary"
              icon={IconFileImport}
              label={t("empty.importList")}
              onPress={() => router.push(`/projects/${projectId}/import`)}
            />
          )
        }
      />
    </ScrollView>
  );
}
