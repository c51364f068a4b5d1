import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useNumberLockOffer } from "@/hooks/use-number-lock-offer";
import { useProjectActions } from "@/hooks/use-project-actions";
import { shareFile } from "@/lib/documents/share-file";
import type { SharedFile } from "@/lib/documents/shared-files";
import { type ExportFormat, type ExportScope, selectExportData } from "@/lib/exports/export-data";
import { formatFileStem } from "@/lib/exports/labels";
import {
  createLongImages,
  exportCsv,
  exportPdf,
  type LongImageFile,
  type LongImagePart,
} from "@/lib/exports/run-export";

type ExportRequest = { format: ExportFormat; scope: ExportScope };

/** A part that the screen must draw and capture. */
export type PendingCapture = {
  part: LongImagePart;
  resolve: (content: SharedFile["content"]) => void;
  reject: (error: unknown) => void;
};

export type ExportState = {
  /** From 0 to 1 while an export runs, else null. */
  progress: number | null;
  error: Error | null;
  pendingCapture: PendingCapture | null;
  /** The finished parts of a long image that has more than one. */
  imageFiles: LongImageFile[];
  startExport: (request: ExportRequest) => void;
  /** Cancels a running export, or discards a finished one. */
  resetExport: () => void;
};

export function useExport(): ExportState {
  const { language } = useTranslation().i18n;
  const { getSnapshot } = useProjectActions();
  const offerNumberLock = useNumberLockOffer("pdf-export");
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const [pendingCapture, setPendingCapture] = useState<PendingCapture | null>(null);

  const mutation = useMutation({
    gcTime: 0,
    mutationFn: async ({ format, scope }: ExportRequest): Promise<LongImageFile[]> => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      setProgress(0);
      if (format === "pdf") await offerNumberLock();
      const data = selectExportData(getSnapshot(), scope);
      const job = {
        data,
        fileStem: formatFileStem(data, scope, language),
        language,
        signal,
        onProgress: setProgress,
      };
      if (format !== "image") {
        await (format === "pdf" ? exportPdf(job) : exportCsv(job));
        return [];
      }
      const files = await createLongImages(
        job,
        (part) => new Promise((resolve, reject) => setPendingCapture({ part, resolve, reject })),
      );
      if (files.length !== 1) return files;
      await shareFile(files[0]);
      return [];
    },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    progress: mutation.isPending ? progress : null,
    error: mutation.error,
    pendingCapture: mutation.isPending ? pendingCapture : null,
    imageFiles: mutation.data ?? [],
    startExport: (request) => {
      setPendingCapture(null);
      mutation.mutate(request);
    },
    resetExport: () => {
      abortController.current?.abort();
      mutation.reset();
    },
  };
}
