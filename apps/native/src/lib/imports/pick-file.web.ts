import { getDocumentAsync } from "expo-document-picker";

export async function pickFile(): Promise<Blob | null> {
  const { assets } = await getDocumentAsync({
    type: [".csv", ".tsv", ".xlsx", ".md", ".txt"],
    base64: false,
  });
  return assets?.[0].file ?? null;
}
