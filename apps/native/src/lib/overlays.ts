import { atom, createStore } from "jotai";

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type UndoSnackbar = { id: number; message: string; onUndo: () => void };

// Separate from the account's store, because overlays are opened from outside React.
export const overlayStore = createStore();

export const confirmRequestAtom = atom<
  (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null
>(null);

export const undoSnackbarAtom = atom<UndoSnackbar | null>(null);

export const errorToastAtom = atom<{ title: string } | null>(null);
