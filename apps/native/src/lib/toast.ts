import { toast as showToast } from "burnt";

import { showErrorToast } from "@/lib/error-toast";

export const toast = {
  success: (title: string) => void showToast({ title, preset: "done", duration: 3 }),
  error: showErrorToast,
};
