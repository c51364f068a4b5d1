import { createSafeFileName } from "@/lib/documents/file-name";
import { getPrintImageUri } from "@/lib/documents/print-image-uri";
import { shareFile } from "@/lib/documents/share-file";
import { sharePdf } from "@/lib/documents/share-pdf";
import type { SharedFile } from "@/lib/documents/shared-files";
import { renderShotCsv } from "@/lib/exports/csv";
import type { ExportData, ExportShot } from "@/lib/exports/export-data";
import { splitIntoParts } from "@/lib/exports/long-image-layout";
import { renderShotListDocument } from "@/lib/exports/shot-list-document";
import { loadThumbnails, type Thumbnails } from "@/lib/exports/thumbnails";
import { getImageDataUri } from "@/lib/images/image-cache";

export type ExportJob = {
  data: ExportData;
  fileStem: string;
  language: string;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
};

export type LongImagePart = {
  data: ExportData;
  shots: ExportShot[];
  thumbnails: Thumbnails;
  partNumber: number;
  partCount: number;
};

export type LongImageFile = SharedFile & { firstShotNumber: string; lastShotNumber: string };

export async function exportCsv({ data, fileStem, language }: ExportJob): Promise<void> {
  const content = renderShotCsv(data.shots, language);
  await shareFile({ fileName: createSafeFileName(fileStem, "csv"), mimeType: "text/csv", content });
}

export async function exportPdf(job: ExportJob): Promise<void> {
  const { data, fileStem, language, signal, onProgress } = job;
  const thumbnails = await loadThumbnails(data.project.id, data.shots, {
    getImageUri: getPrintImageUri,
    signal,
    onProgress,
  });
  if (signal.aborted) return;
  const html = renderShotListDocument(data, { thumbnails, language, exportedAt: new Date() });
  await sharePdf({ html, fileName: createSafeFileName(fileStem, "pdf") });
}

/** Returns one file for each part, which `capturePart` draws. A cancelled job returns none. */
export async function createLongImages(
  { data, fileStem, signal, onProgress }: ExportJob,
  capturePart: (part: LongImagePart) => Promise<SharedFile["content"]>,
): Promise<LongImageFile[]> {
  const parts = splitIntoParts(data.shots, data.project.aspectRatio);
  const files: LongImageFile[] = [];
  for (const [index, shots] of parts.entries()) {
    const thumbnails = await loadThumbnails(data.project.id, shots, {
      getImageUri: getImageDataUri,
      signal,
    });
    if (signal.aborted) break;
    const partNumber = index + 1;
    files.push({
      fileName: createSafeFileName(fileStem, parts.length > 1 ? `${partNumber}.jpg` : "jpg"),
      mimeType: "image/jpeg",
      content: await capturePart({ data, shots, thumbnails, partNumber, partCount: parts.length }),
      firstShotNumber: shots[0].number,
      lastShotNumber: shots[shots.length - 1].number,
    });
    onProgress(partNumber / parts.length);
  }
  return signal.aborted ? [] : files;
}
