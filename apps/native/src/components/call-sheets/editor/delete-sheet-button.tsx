import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useGoBack } from "@/hooks/use-go-back";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useCrewCalls } from "@/hooks/use-schedule";
import { confirm } from "@/lib/confirm";

export function DeleteSheetButton({ sheetId }: { sheetId: string }) {
  const { t } = useTranslation(["callSheets", "common"]);
  const { deleteRow } = useProjectActions();
  const crew = useCrewCalls(sheetId);
  const goBack = useGoBack();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("deleteTitle"),
      message: t("deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    deleteRow("callSheets", sheetId);
    // The day's next sheet has the same id, and would inherit these rows.
    for (const { id } of crew) deleteRow("crewCalls", id);
  }

  return (
    <Card>
      <ListRow
        destructive
        icon={IconTrash}
        title={t("delete")}
        onPress={() => void confirmDelete()}
      />
    </Card>
  );
}
