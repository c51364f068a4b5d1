/** Returns the first code point of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase();
}
