import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { confirm } from "@/lib/confirm";

/**
 * Asks before the screen is left while `hasUnsavedInput` is true. Returns a function that lifts
 * the guard, to call before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation("common");
  const [isLifted, setIsLifted] = useState(false);

  const disablePrevention = usePreventRemove(hasUnsavedInput && !isLifted, async ({ repeat }) => {
    const isConfirmed = await confirm({
      title: t("discardTitle"),
      message: t("discardMessage"),
      confirmLabel: t("discard"),
      cancelLabel: t("keepEditing"),
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsLifted(true);
    repeat();
  });

  return () => {
    setIsLifted(true);
    disablePrevention();
  };
}
