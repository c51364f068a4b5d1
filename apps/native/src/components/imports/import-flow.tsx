import { useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { ImportReview } from "@/components/imports/import-review";
import { ImportSourceForm } from "@/components/imports/import-source-form";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useImportPreview } from "@/hooks/use-import";
import { useProjectId } from "@/hooks/use-project";
import { getPendingImportText, setPendingImportText } from "@/lib/imports/pending-import-text";

export function ImportFlow() {
  const router = useRouter();
  const projectId = useProjectId();
  const previewState = useImportPreview();
  const [text, setText] = useState(getPendingImportText);
  const liftDiscardGuard = useDiscardGuard(text.trim() !== "");

  const previewPendingText = useEffectEvent(() => {
    if (getPendingImportText()) previewState.previewSource({ text });
    setPendingImportText("");
  });
  useEffect(() => previewPendingText(), []);

  const showShotList = (): void => {
    liftDiscardGuard();
    router.dismissTo(`/projects/${projectId}/shot-list`);
  };

  return previewState.draft ? (
    <ImportReview
      draft={previewState.draft}
      previewState={previewState}
      onImported={showShotList}
    />
  ) : (
    <ImportSourceForm text={text} onChangeText={setText} previewState={previewState} />
  );
}
