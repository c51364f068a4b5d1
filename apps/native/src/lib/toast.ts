import { toast as showToast } from "burnt";

export const toast = {
  success: (title: string) => void showToast({ title, preset: "done", duration: 3 }),
  error: (title: string) => void showToast({ title, preset: "error", haptic: "error" }),
};
