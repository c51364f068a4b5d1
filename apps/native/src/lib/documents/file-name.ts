// File systems allow 255 bytes a name, and a code point takes up to 4 bytes in UTF-8.
const MAX_STEM_CODE_POINTS = 60;
const FALLBACK_STEM = "Takeboard";

// `#`, `%`, `[` and `]` are valid in a file name but not in its URI. expo-file-system leaves the
// brackets unescaped, and Android's URI parser then throws.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cf}/\\:*?"<>|#%[\]]/gu;

/** Build a file name from user text that is valid on iOS, Android, Windows and macOS. */
export function createSafeFileName(stem: string, extension: string): string {
  const cleanedStem = stem.replace(UNSAFE_CHARACTERS, " ").replace(/\s+/g, " ");
  const shortenedStem = Array.from(cleanedStem).slice(0, MAX_STEM_CODE_POINTS).join("");
  const trimmedStem = shortenedStem.replace(/^[. ]+|[. ]+$/g, "");
  return `${trimmedStem || FALLBACK_STEM}.${extension}`;
}
