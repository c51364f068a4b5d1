import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShotContent } from "@/components/board/shot-content";
import { ShotDialogue } from "@/components/board/shot-dialogue";
import { StatusLabel } from "@/components/frame/status-label";
import { CameraFields } from "@/components/on-set/camera-fields";
import { Text } from "@/components/ui/text";
import { useScene } from "@/hooks/use-scenes";
import { useShot, useShotNumber } from "@/hooks/use-shots";

// Both limits keep the camera fields visible: longer content is set smaller, and longer text follows them.
const MAX_TITLE_LENGTH = 48;
const MAX_LEADING_TEXT_LENGTH = 100;

interface ShotDetailsProps {
  shotId: string;
  isNarrow: boolean;
}

export function ShotDetails({ shotId, isNarrow }: ShotDetailsProps) {
  const { t } = useTranslation("film");
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);
  const scene = useScene(shot?.sceneId);

  if (!shot) return null;

  const { content, dialogue, notes, status } = shot;
  const sceneParts = scene
    ? [t("sceneTitle", { number: scene.number }), scene.name, t(`timeOfDay.${scene.timeOfDay}`)]
    : [];
  const sceneLine = (
    <Text variant="secondary" numberOfLines={isNarrow ? 2 : 1} className="shrink">
      {sceneParts.filter(Boolean).join(" · ")}
    </Text>
  );
  const hasLongText = content.length + dialogue.length > MAX_LEADING_TEXT_LENGTH;
  const cameraFields = (
    <CameraFields
      shotSize={shot.shotSize}
      movement={shot.movement}
      focalLengthMm={shot.focalLengthMm}
      durationSec={shot.durationSec}
      isNarrow={isNarrow}
    />
  );

  return (
    <View className="gap-1 px-4">
      <View className="flex-row items-center gap-2">
        <Text variant="input" className="font-mono-semibold">
          {number}
        </Text>
        {!isNarrow && sceneLine}
        <View className="ml-auto">
          <StatusLabel status={status} />
        </View>
      </View>
      {isNarrow && scene && sceneLine}
      {hasLongText && cameraFields}
      <ShotContent
        shot={{ content, status }}
        role="heading"
        variant={isNarrow || content.length > MAX_TITLE_LENGTH ? "heading" : "title"}
      />
      <ShotDialogue dialogue={dialogue} variant={isNarrow ? "body" : "input"} />
      {!hasLongText && cameraFields}
      {notes !== "" && <Text className="pb-2 text-muted">{notes}</Text>}
    </View>
  );
}
