import { useTranslation } from "react-i18next";

import { OptionSelect } from "@/components/shot-fields/option-select";
import { getSceneId, NO_SCENE, useFieldOptions } from "@/components/shot-fields/use-field-options";
import { ActiveCellFrame } from "@/components/shot-table/active-cell-frame";
import { type CellProps, CellValue } from "@/components/shot-table/cell-value";
import { useProjectActions } from "@/hooks/use-project-actions";
import { canSetStatus } from "@/lib/shot-entry/status-options";
import type { ActiveCell } from "@/lib/shot-table/active-cell";
import { SHOT_STATUSES } from "@/lib/shots/fields";

export type OptionColumn = "sceneId" | "shotSize" | "movement" | "status";

type OptionCellEditorProps = CellProps & { cell: ActiveCell; field: OptionColumn; label: string };

export function OptionCellEditor({ cell, field, label, ...cellProps }: OptionCellEditorProps) {
  const { t } = useTranslation("film");
  const { updateShot } = useProjectActions();
  const { shot } = cellProps;
  const options = {
    ...useFieldOptions(),
    status: SHOT_STATUSES.filter((status) => canSetStatus(shot, status)).map((value) => ({
      value,
      label: t(`status.${value}`),
    })),
  };

  return (
    <ActiveCellFrame cell={cell}>
      <OptionSelect<string>
        label={label}
        value={shot[field] ?? NO_SCENE}
        options={options[field]}
        onChange={(value) =>
          updateShot(shot.id, { [field]: field === "sceneId" ? getSceneId(value) : value })
        }
        autoFocus={cell.isEditing ? "open" : "focus"}
        className="rounded-lg"
      >
        <CellValue {...cellProps} />
      </OptionSelect>
    </ActiveCellFrame>
  );
}
