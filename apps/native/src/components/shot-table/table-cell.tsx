import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Pressable, View, type ViewInstance } from "react-native";

import { ActiveCellFrame } from "@/components/shot-table/active-cell-frame";
import { type CellProps, CellValue } from "@/components/shot-table/cell-value";
import { COLUMN_CLASSES } from "@/components/shot-table/column-classes";
import { OptionCellEditor } from "@/components/shot-table/option-cell-editor";
import { TextCellEditor } from "@/components/shot-table/text-cell-editor";
import { useFocusOnMount } from "@/hooks/use-focus-on-mount";
import { useProjectId } from "@/hooks/use-project";
import { openShot } from "@/lib/shot-list/open-shot";
import { type ActiveCell, activeCellAtom } from "@/lib/shot-table/active-cell";
import { cn } from "@/utils/cn";

type TableCellProps = CellProps & { isEditable: boolean; activeCell: ActiveCell | null };

function ActiveCellControl({
  cell,
  isEditable,
  ...cellProps
}: CellProps & { cell: ActiveCell; isEditable: boolean }) {
  const { t } = useTranslation("shots");
  const projectId = useProjectId();
  const linkRef = useFocusOnMount<ViewInstance>();
  const { shot, number, column } = cellProps;
  const label = t("table.cell", { field: t(`field.${column}`), number });

  if (!isEditable || column === "number") {
    return (
      <ActiveCellFrame cell={cell}>
        <Pressable
          ref={linkRef}
          role="button"
          aria-label={t("action.open", { number })}
          className="web:outline-none"
          onPress={() => openShot(projectId, shot.id)}
        >
          <CellValue {...cellProps} />
        </Pressable>
      </ActiveCellFrame>
    );
  }
  if (
    column === "sceneId" ||
    column === "shotSize" ||
    column === "movement" ||
    column === "status"
  ) {
    return <OptionCellEditor {...cellProps} cell={cell} field={column} label={label} />;
  }
  return <TextCellEditor shot={shot} cell={cell} field={column} label={label} />;
}

/** Pressing an editable cell edits it in place. Pressing any other opens the shot. */
export function TableCell({ activeCell, isEditable, ...cellProps }: TableCellProps) {
  const { t } = useTranslation(["shots", "film"]);
  const projectId = useProjectId();
  const setActiveCell = useSetAtom(activeCellAtom);
  const { shot, number, column } = cellProps;

  /** Names a cell that may show no text. Any other is named by its text. */
  function getAccessibilityLabel(): string | undefined {
    if (column === "status")
      return `${t(`film:status.${shot.status}`)}, ${t("field.takes")} ${shot.takes}`;
    const isBlank = column !== "number" && !shot[column];
    return isBlank ? t("table.blankCell", { field: t(`field.${column}`), number }) : undefined;
  }

  if (activeCell) {
    return (
      <View testID={`cell-${column}`} className={COLUMN_CLASSES[column]}>
        <ActiveCellControl {...cellProps} cell={activeCell} isEditable={isEditable} />
      </View>
    );
  }

  return (
    <Pressable
      testID={`cell-${column}`}
      role="button"
      aria-label={getAccessibilityLabel()}
      // The arrow keys move between cells, so that Tab from outside does not visit each one.
      tabIndex={column === "number" ? 0 : -1}
      className={cn(
        "web:hover:bg-surface-elevated active:bg-surface-elevated justify-center rounded-lg",
        COLUMN_CLASSES[column],
      )}
      onPress={() =>
        isEditable
          ? setActiveCell({ shotId: shot.id, column, isEditing: true })
          : openShot(projectId, shot.id)
      }
    >
      <CellValue {...cellProps} />
    </Pressable>
  );
}
