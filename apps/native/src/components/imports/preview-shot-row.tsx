import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShotDialogue } from "@/components/board/shot-dialogue";
import { Frame } from "@/components/frame/frame";
import { Text } from "@/components/ui/text";
import { formatDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import type { ImportShot, ImportWarning } from "@/lib/imports/import-api";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";
import { joinLabels } from "@/utils/join-labels";

type PreviewShotRowProps = {
  shot: ImportShot;
  sceneTitle: string | null;
  warnings: ImportWarning[];
};

export function PreviewShotRow({ shot, sceneTitle, warnings }: PreviewShotRowProps) {
  const { t } = useTranslation(["imports", "film"]);
  const values = [
    shot.number,
    t(`film:size.${shot.shotSize}`),
    t(`film:movement.${shot.movement}`),
    formatFocalLength(shot.focalLengthMm),
    formatDuration(shot.durationSec),
  ];

  return (
    <View>
      {sceneTitle !== null && (
        <Text role="heading" className="bg-card font-sans-semibold px-4 py-2">
          {sceneTitle}
        </Text>
      )}
      <View
        accessible
        testID="import-shot"
        className="border-border flex-row gap-3 border-b px-4 py-2.5"
      >
        <Frame shotSize={shot.shotSize} className="h-10 w-18 rounded-md" />
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={3} className={cn(!shot.content && "text-muted")}>
            {shot.content || t("film:untitledShot")}
          </Text>
          <Text variant="mono" className="text-muted">
            {joinLabels(values)}
          </Text>
          <ShotDialogue dialogue={shot.dialogue} variant="secondary" numberOfLines={2} />
          {shot.notes !== "" && (
            <Text variant="caption" numberOfLines={3}>
              {t("notes", { notes: shot.notes.replaceAll("\n", " · ") })}
            </Text>
          )}
          {warnings.map(({ code, row, value }, index) => (
            <View key={index} className="flex-row gap-1.5 pt-1">
              <IconAlertTriangle size={15} color={colors.primary} />
              <Text variant="caption" numberOfLines={4} className="text-primary min-w-0 flex-1">
                {t(`warning.${code}`, { row, value })}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
