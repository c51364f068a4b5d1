import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useProjectId } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { getErrorMessage } from "@/lib/error-messages";
import {
  confirmImport,
  fetchImportPreview,
  type ImportField,
  type ImportPreview,
  type ImportSource,
  undoImport,
} from "@/lib/imports/import-api";
import { showUndoSnackbar } from "@/lib/snackbar";
import { toast } from "@/lib/toast";
import { haptics } from "@/utils/haptics";

/** A parsed source. `id` stays the same across mapping changes and retries, so it imports once. */
export type ImportDraft = { id: string; source: ImportSource; preview: ImportPreview };

type PreviewRequest = { id: string; source: ImportSource; mapping: ImportField[] };

export type ImportPreviewState = {
  draft: ImportDraft | null;
  isLoading: boolean;
  error: Error | null;
  previewSource: (source: ImportSource) => void;
  changeField: (columnIndex: number, field: ImportField) => void;
  clearDraft: () => void;
};

export function useImportPreview(): ImportPreviewState {
  const projectId = useProjectId();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const mutation = useMutation({
    mutationFn: ({ source, mapping }: PreviewRequest) =>
      fetchImportPreview(projectId, source, mapping),
    onSuccess: (preview, { id, source }) => setDraft({ id, source, preview }),
  });

  return {
    draft,
    isLoading: mutation.isPending,
    error: mutation.error,
    previewSource: (source) => mutation.mutate({ id: randomUUID(), source, mapping: [] }),
    changeField: (columnIndex, field) => {
      if (!draft) return;
      const mapping = draft.preview.columns.map((column, index) =>
        index === columnIndex ? field : column.field,
      );
      mutation.mutate({ id: draft.id, source: draft.source, mapping });
    },
    clearDraft: () => {
      mutation.reset();
      setDraft(null);
    },
  };
}

type ConfirmImportState = {
  isConfirming: boolean;
  error: Error | null;
  confirm: (keepNumbers: boolean) => void;
};

export function useConfirmImport(
  { id, preview }: ImportDraft,
  onImported: () => void,
): ConfirmImportState {
  const { t } = useTranslation("imports");
  const projectId = useProjectId();
  const { refresh } = useProjectActions();
  const { scenes, shots } = preview;

  const mutation = useMutation({
    mutationFn: async (keepNumbers: boolean) => {
      // Queued shots were entered first, so they go in ahead of the imported ones.
      await refresh();
      await confirmImport(projectId, { id, scenes, shots, keepNumbers });
      await refresh();
    },
    onSuccess: () => {
      haptics.success();
      onImported();
      showUndoSnackbar({
        message: t("imported", { count: shots.length }),
        onUndo: () =>
          undoImport(projectId, id).then(refresh, (error) => toast.error(getErrorMessage(error))),
      });
    },
  });

  return { isConfirming: mutation.isPending, error: mutation.error, confirm: mutation.mutate };
}
