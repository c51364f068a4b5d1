import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** Returns null when the user cancels. Any type is offered: file providers mislabel CSV and Markdown. */
export async function pickFile(): Promise<Blob | null> {
  const { assets } = await getDocumentAsync();
  return assets ? new File(assets[0].uri) : null;
}
