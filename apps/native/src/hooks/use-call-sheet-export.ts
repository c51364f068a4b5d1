import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useProjectActions } from "@/hooks/use-project-actions";
import { shareCallSheet } from "@/lib/call-sheets/pdf/share-call-sheet";
import type { Conditions } from "@/lib/call-sheets/weather-status";
import { toast } from "@/lib/toast";

export function useCallSheetExport(
  dayId: string,
  conditions: Conditions,
): { exportPdf: () => void; isExporting: boolean } {
  const { t, i18n } = useTranslation("callSheets");
  const { getSnapshot } = useProjectActions();
  const { mutate, isPending } = useMutation({
    networkMode: "always",
    mutationFn: () =>
      shareCallSheet({ snapshot: getSnapshot(), dayId, conditions, language: i18n.language }),
    onError: () => toast.error(t("exportFailed")),
  });
  return { exportPdf: () => mutate(), isExporting: isPending };
}
