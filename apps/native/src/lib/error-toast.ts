import { toast } from "burnt";

export function showErrorToast(title: string): void {
  toast({ title, preset: "error" });
}
