import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedFile } from "@/lib/documents/shared-files";

/** Write `content` to the cache directory and open the share sheet. */
export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
