import { overlayStore, type UndoSnackbar, undoSnackbarAtom } from "@/lib/overlays";

export const UNDO_TIMEOUT_MS = 5000;

let lastSnackbarId = 0;

/** Offers Undo for UNDO_TIMEOUT_MS, replacing the visible snackbar. */
export function showUndoSnackbar(options: Omit<UndoSnackbar, "id">): void {
  lastSnackbarId += 1;
  overlayStore.set(undoSnackbarAtom, { ...options, id: lastSnackbarId });
}

export function dismissSnackbar(): void {
  overlayStore.set(undoSnackbarAtom, null);
}
