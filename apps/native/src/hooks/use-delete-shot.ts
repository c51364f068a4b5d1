import { useTranslation } from "react-i18next";

import { useProjectActions } from "@/hooks/use-project-actions";
import { showUndoSnackbar } from "@/lib/snackbar";
import { haptics } from "@/utils/haptics";

/** Returns a function that deletes a shot and offers Undo, or returns false on a failure. */
export function useDeleteShot(): (shotId: string) => boolean {
  const { t } = useTranslation("shots");
  const { deleteShot, restoreShot, getSnapshot } = useProjectActions();

  return (shotId) => {
    const shot = getSnapshot().shots.find(({ id }) => id === shotId);
    if (!shot || !deleteShot(shotId)) return false;

    haptics.warning();
    showUndoSnackbar({
      message: shot.content
        ? t("action.deleted", { content: shot.content })
        : t("action.deletedUntitled", { number: shot.number }),
      onUndo: () => restoreShot(shotId),
    });
    return true;
  };
}
