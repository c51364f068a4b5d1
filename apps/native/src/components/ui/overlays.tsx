// Phones draw toasts and confirmations with system views, which need no host.
export { SnackbarHost as Overlays } from "@/components/ui/snackbar";
