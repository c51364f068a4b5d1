import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ColumnMapping } from "@/components/imports/column-mapping";
import { ImportNotice } from "@/components/imports/import-notice";
import { KeepNumbersRow } from "@/components/imports/keep-numbers-row";
import { PreviewShotList } from "@/components/imports/preview-shot-list";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { READING_WIDTH } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-connection";
import { type ImportDraft, type ImportPreviewState, useConfirmImport } from "@/hooks/use-import";
import { formatRuntime } from "@/lib/format/duration";
import { calculateTotals } from "@/lib/shots/totals";
import { joinLabels } from "@/utils/join-labels";

type ImportReviewProps = {
  draft: ImportDraft;
  previewState: ImportPreviewState;
  onImported: () => void;
};

export function ImportReview({ draft, previewState, onImported }: ImportReviewProps) {
  const { t } = useTranslation(["imports", "film", "exports"]);
  const isOnline = useIsOnline();
  const confirmState = useConfirmImport(draft, onImported);
  const [isKeepNumbersOn, setIsKeepNumbersOn] = useState(false);
  const { columns, scenes, shots, skippedRows, conflictingNumber } = draft.preview;
  const hasNumbers = shots.some((shot) => shot.number);
  const keepNumbers = isKeepNumbersOn && hasNumbers && conflictingNumber === null;
  const isBusy = previewState.isLoading || confirmState.isConfirming;
  const error = confirmState.error ?? previewState.error;
  const summary = [
    scenes.length > 0 && t("exports:sceneCount", { count: scenes.length }),
    `${t("film:runtime")} ${formatRuntime(calculateTotals(shots).durationSec)}`,
  ];

  const header = (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" role="heading">
            {t("found", { count: shots.length })}
          </Text>
          <Text variant="secondary">{joinLabels(summary)}</Text>
        </View>
        <Button
          label={t("changeSource")}
          variant="secondary"
          size="sm"
          disabled={isBusy}
          onPress={previewState.clearDraft}
        />
      </View>
      <ColumnMapping
        columns={columns}
        disabled={isBusy || !isOnline}
        onChangeField={previewState.changeField}
      />
      {hasNumbers && (
        <KeepNumbersRow
          value={keepNumbers}
          conflictingNumber={conflictingNumber}
          onChange={setIsKeepNumbersOn}
        />
      )}
      {skippedRows.length > 0 && (
        <Notice message={skippedRows.map((row) => t("skippedRow", row)).join("\n")} />
      )}
    </>
  );

  return (
    <Screen maxWidth={READING_WIDTH}>
      <PreviewShotList preview={draft.preview} header={header} />
      <View className="border-border gap-2 border-t px-4 py-3">
        <ImportNotice error={error} />
        <Button
          label={t("confirm", { count: shots.length })}
          loading={isBusy}
          disabled={!isOnline}
          onPress={() => confirmState.confirm(keepNumbers)}
        />
      </View>
    </Screen>
  );
}
