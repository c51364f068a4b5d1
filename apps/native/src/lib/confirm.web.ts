import { type ConfirmOptions, confirmRequestAtom, overlayStore } from "@/lib/overlays";

/** Shows ConfirmDialog and resolves to whether the user confirmed. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  overlayStore.get(confirmRequestAtom)?.resolve(false);
  return new Promise((resolve) => {
    overlayStore.set(confirmRequestAtom, {
      ...options,
      resolve: (isConfirmed) => {
        overlayStore.set(confirmRequestAtom, null);
        resolve(isConfirmed);
      },
    });
  });
}
