// Pasted text is too long for a route parameter, so the entry row hands it over here.
let pendingImportText = "";

export function setPendingImportText(text: string): void {
  pendingImportText = text;
}

export function getPendingImportText(): string {
  return pendingImportText;
}
