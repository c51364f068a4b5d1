import { useEffect, useEffectEvent, useState } from "react";

import { ImportReview } from "@/components/imports/import-review";
import { ImportSourceForm } from "@/components/imports/import-source-form";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useGoBack } from "@/hooks/use-go-back";
import { useImportPreview } from "@/hooks/use-import";
import { getPendingImportText, setPendingImportText } from "@/lib/imports/pending-import-text";

export function ImportFlow() {
  const goBack = useGoBack();
  const previewState = useImportPreview();
  const [text, setText] = useState(getPendingImportText);
  const liftDiscardGuard = useDiscardGuard(text.trim() !== "");

  const previewPendingText = useEffectEvent(() => {
    if (getPendingImportText()) previewState.previewSource({ text });
    setPendingImportText("");
  });
  useEffect(() => previewPendingText(), []);

  const closeScreen = (): void => {
    liftDiscardGuard();
    goBack();
  };

  return previewState.draft ? (
    <ImportReview draft={previewState.draft} previewState={previewState} onImported={closeScreen} />
  ) : (
    <ImportSourceForm text={text} onChangeText={setText} previewState={previewState} />
  );
}
