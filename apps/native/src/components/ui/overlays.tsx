import { ErrorToastHost } from "@/components/ui/error-toast";
import { SnackbarHost } from "@/components/ui/snackbar";

/** Phones draw confirmations and the other toasts with system views, which need no host. */
export function Overlays() {
  return (
    <>
      <SnackbarHost />
      <ErrorToastHost />
    </>
  );
}
