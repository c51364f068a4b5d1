import { Toaster } from "burnt/web";

import { ConfirmDialog } from "@/components/ui/confirm-dialog.web";
import { SnackbarHost } from "@/components/ui/snackbar";

export function Overlays() {
  return (
    <>
      <SnackbarHost />
      <ConfirmDialog />
      <Toaster theme="dark" position="top-center" toastOptions={{ className: "font-sans" }} />
    </>
  );
}
