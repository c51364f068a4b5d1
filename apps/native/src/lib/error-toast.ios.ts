import { errorToastAtom, overlayStore } from "@/lib/overlays";

/** burnt's iOS toast has one line of about 28 characters, so ErrorToastHost draws errors. */
export function showErrorToast(title: string): void {
  overlayStore.set(errorToastAtom, { title });
}
