/** Returns the text that one edit inserted to turn `previousText` into `text`. */
export function getInsertedText(previousText: string, text: string): string {
  let prefixLength = 0;
  while (prefixLength < previousText.length && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  const suffix = previousText.slice(prefixLength);
  // Without the whole suffix, the edit replaced a selection and a shared prefix may be coincidental.
  return text.endsWith(suffix) ? text.slice(prefixLength, text.length - suffix.length) : text;
}

export function countNonBlankLines(text: string): number {
  return text.split(/[\r\n]+/).filter((line) => line.trim() !== "").length;
}

export function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, " ");
}
