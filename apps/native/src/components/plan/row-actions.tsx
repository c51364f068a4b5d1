import IconArrowDown from "@tabler/icons-react-native/IconArrowDown";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import type { MenuItem } from "@/components/ui/menu";
import { MenuButton } from "@/components/ui/menu-button";
import { useProjectActions } from "@/hooks/use-project-actions";

type RowActionsProps = {
  table: "scenes" | "shootDays";
  rowId: string;
  /** The ids of the rows that this one can change places with, itself included, in order. */
  siblingIds: readonly string[];
  deleteLabel: string;
  onDelete: () => void;
  onSave: () => void;
};

/** The footer of a scene or day editor: Save, and a menu that reorders or deletes the row. */
export function RowActions(props: RowActionsProps) {
  const { table, rowId, siblingIds, deleteLabel, onDelete, onSave } = props;
  const { t } = useTranslation(["plan", "common"]);
  const { moveRow } = useProjectActions();
  const index = siblingIds.indexOf(rowId);

  const items: MenuItem[] = [
    {
      id: "move-earlier",
      label: t("moveEarlier"),
      icon: IconArrowUp,
      systemImage: "arrow.up",
      disabled: index === 0,
      onSelect: () => moveRow(table, siblingIds[index - 1], rowId),
    },
    {
      id: "move-later",
      label: t("moveLater"),
      icon: IconArrowDown,
      systemImage: "arrow.down",
      disabled: index === siblingIds.length - 1,
      onSelect: () => moveRow(table, rowId, siblingIds[index + 1]),
    },
    {
      id: "delete",
      label: deleteLabel,
      icon: IconTrash,
      systemImage: "trash",
      destructive: true,
      onSelect: onDelete,
    },
  ];

  return (
    <View className="flex-row items-center gap-2">
      <MenuButton items={items} />
      <Button label={t("common:save")} className="flex-1" onPress={onSave} />
    </View>
  );
}
