import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CommentPreviewCard } from "@/components/comments/comment-preview-card";
import { AdjacentShots } from "@/components/shot-detail/adjacent-shots";
import { CameraFields } from "@/components/shot-detail/camera-fields";
import { NumberField } from "@/components/shot-detail/number-field";
import { ProseField } from "@/components/shot-detail/prose-field";
import { SceneField } from "@/components/shot-detail/scene-field";
import { ShotMenu } from "@/components/shot-detail/shot-menu";
import { StatusField } from "@/components/shot-detail/status-field";
import { TakesField } from "@/components/shot-detail/takes-field";
import { ShotGallery } from "@/components/shot-gallery/shot-gallery";
import { Card } from "@/components/ui/card";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { usePermissions } from "@/hooks/use-project";
import { useShotNumber } from "@/hooks/use-shots";
import type { Shot } from "@/lib/api/types";

const MAX_WIDTH = 1120;

export function ShotDetail({ shot }: { shot: Shot }) {
  const { t } = useTranslation("shots");
  const { canEdit } = usePermissions();
  const number = useShotNumber(shot.id);

  return (
    <ScrollScreen maxWidth={MAX_WIDTH} className="gap-3 lg:flex-row lg:items-start lg:gap-6">
      <Stack.Screen options={{ title: t("shotTitle", { ns: "film", number }) }} />
      <ShotMenu shot={shot} number={number} />
      <View className="lg:flex-4">
        <ShotGallery shotId={shot.id} />
      </View>
      <View className="gap-3 lg:flex-3">
        <Card divided>
          <ProseField shot={shot} field="content" />
          <ProseField shot={shot} field="dialogue" />
          <CameraFields shot={shot} />
          <SceneField shot={shot} />
          <TakesField shot={shot} />
        </Card>
        <StatusField shot={shot} />
        <CommentPreviewCard shotId={shot.id} />
        <Card divided>
          <ProseField shot={shot} field="notes" />
          {canEdit && <NumberField shot={shot} />}
        </Card>
        <AdjacentShots shotId={shot.id} />
      </View>
    </ScrollScreen>
  );
}
