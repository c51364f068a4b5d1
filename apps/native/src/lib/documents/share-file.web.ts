import type { SharedFile } from "@/lib/documents/shared-files";

// Safari cancels a download whose object URL is revoked before the user confirms it.
const REVOKE_DELAY_MS = 60_000;

/** Download `content` as a file. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
