import { type CallSheetSource, getCallSheetData } from "@/lib/call-sheets/pdf/call-sheet-data";
import { renderCallSheetDocument } from "@/lib/call-sheets/pdf/call-sheet-document";
import { createSafeFileName } from "@/lib/documents/file-name";
import { sharePdf } from "@/lib/documents/share-pdf";
import { i18n } from "@/lib/i18n";
import { getImageDataUri } from "@/lib/images/image-cache";
import { getDayLabel } from "@/lib/plan/day-label";
import type { ProjectSnapshot } from "@/lib/sync/project-snapshot";

async function loadShotImage(snapshot: ProjectSnapshot, shotId: string): Promise<string | null> {
  const image = snapshot.images.find((candidate) => candidate.shotId === shotId);
  if (!image) return null;
  return getImageDataUri({ projectId: snapshot.project.id, imageId: image.id, size: "thumbnail" });
}

export async function shareCallSheet(source: CallSheetSource): Promise<void> {
  const { snapshot, language } = source;
  const data = getCallSheetData(source);
  const imageEntries = await Promise.all(
    data.shots.map(async ({ id }) => [id, await loadShotImage(snapshot, id)] as const),
  );
  const imageUris = new Map(imageEntries);
  const day = getDayLabel(data.day, data.dayIndex, language);
  const title = i18n.getFixedT(language, "callSheets")("title", { day });

  await sharePdf({
    html: renderCallSheetDocument({ ...data, language, imageUris, issuedAt: new Date() }),
    fileName: createSafeFileName(`${title} - ${data.project.title}`, "pdf"),
  });
}
