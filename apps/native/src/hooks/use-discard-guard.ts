import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { confirm } from "@/lib/confirm";

/**
 * Asks before the screen is left while `hasUnsavedInput` is true. Returns a function that disables
 * the guard, to call before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation("common");
  const [isDisabled, setIsDisabled] = useState(false);

  const disablePrevention = usePreventRemove(hasUnsavedInput && !isDisabled, async ({ repeat }) => {
    const isConfirmed = await confirm({
      title: t("discardTitle"),
      message: t("discardMessage"),
      confirmLabel: t("discard"),
      cancelLabel: t("keepEditing"),
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsDisabled(true);
    repeat();
  });

  return () => {
    setIsDisabled(true);
    disablePrevention();
  };
}
