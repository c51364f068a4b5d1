import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShotContent } from "@/components/board/shot-content";
import { ShotDialogue } from "@/components/board/shot-dialogue";
import { StoryboardCard } from "@/components/board/storyboard-card";
import { StatusLabel } from "@/components/frame/status-label";
import { SharedFrame } from "@/components/share/shared-frame";
import { Text } from "@/components/ui/text";
import type { AspectRatio } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import type { SharedShot } from "@/lib/share/shared-storyboard";

interface SharedCardProps {
  token: string;
  shot: SharedShot;
  aspectRatio: AspectRatio;
  isNarrow: boolean;
}

/** The client page has no shot detail, so a card never truncates its text. */
export function SharedCard({ token, shot, aspectRatio, isNarrow }: SharedCardProps) {
  const { t } = useTranslation("film");
  const cameraFields = [
    t(`size.${shot.shotSize}`),
    t(`movement.${shot.movement}`),
    formatFocalLength(shot.focalLengthMm),
  ];

  return (
    <StoryboardCard
      status={shot.status}
      frame={<SharedFrame token={token} shot={shot} size="full" aspectRatio={aspectRatio} />}
    >
      <View className="flex-row items-baseline gap-2 pt-0.5">
        <Text variant="mono" className="font-mono-semibold text-[13px]">
          {shot.number}
        </Text>
        {!isNarrow && <ShotContent shot={shot} className="min-w-0 flex-1" />}
        <Text variant="mono" className="ml-auto text-[13px]">
          {formatDuration(shot.durationSec)}
        </Text>
      </View>
      {isNarrow && <ShotContent shot={shot} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="mono" className="text-muted">
          {cameraFields.filter(Boolean).join("  ")}
        </Text>
        <StatusLabel status={shot.status} />
      </View>
      <ShotDialogue dialogue={shot.dialogue} variant="secondary" />
    </StoryboardCard>
  );
}
