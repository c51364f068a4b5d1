import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-connection";
import type { ExportState } from "@/hooks/use-export";
import { useProjectAtom } from "@/hooks/use-project-data";
import { useShots } from "@/hooks/use-shots";
import { type ExportFormat, type ExportScope, isInScope } from "@/lib/exports/export-data";
import { ImageUnavailableError } from "@/lib/exports/thumbnails";

type ExportFooterProps = { format: ExportFormat; scope: ExportScope; exportState: ExportState };

export function ExportFooter({ format, scope, exportState }: ExportFooterProps) {
  const { t } = useTranslation(["exports", "common"]);
  const { progress, error, startExport, resetExport } = exportState;
  const isOnline = useIsOnline();
  const shotIds = new Set(useShots().flatMap((shot) => (isInScope(shot, scope) ? shot.id : [])));
  const hasUnuploadedImages = useProjectAtom((atoms) => atoms.images).some(
    (image) => image.uploadState !== "uploaded" && shotIds.has(image.shotId),
  );
  const isBlocked = format !== "csv" && !isOnline && hasUnuploadedImages;

  if (progress !== null) {
    return (
      <View className="min-h-13 flex-row items-center gap-4">
        <View className="flex-1 gap-2">
          <Text variant="secondary">{t("preparing", { percent: Math.round(progress * 100) })}</Text>
          <ProgressBar progress={progress} label={t(`${format}.action`)} />
        </View>
        <Button label={t("common:cancel")} variant="secondary" onPress={resetExport} />
      </View>
    );
  }
  return (
    <>
      {isBlocked && <Notice icon={IconCloudOff} message={t("unuploadedImages")} />}
      {error && !isBlocked && (
        <Notice
          variant="error"
          message={t(error instanceof ImageUnavailableError ? "imageUnavailable" : "failed")}
        />
      )}
      <Button
        label={t(`${format}.action`)}
        icon={IconShare2}
        disabled={isBlocked || shotIds.size === 0}
        onPress={() => startExport({ format, scope })}
      />
    </>
  );
}
