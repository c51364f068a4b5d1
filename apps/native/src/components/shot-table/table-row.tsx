import IconGripVertical from "@tabler/icons-react-native/IconGripVertical";
import { atom, useAtomValue } from "jotai";
import { Fragment, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View, type ViewInstance } from "react-native";

import { ShotFrame } from "@/components/frame/shot-frame";
import { RowMenuButton } from "@/components/shot-list/row-menu-button";
import { COLUMN_CLASSES } from "@/components/shot-table/column-classes";
import { TableCell } from "@/components/shot-table/table-cell";
import { useImageTransfer } from "@/hooks/use-image-transfer";
import { usePermissions, useProjectId } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useShot, useShotNumber } from "@/hooks/use-shots";
import { openShot } from "@/lib/shot-list/open-shot";
import { type ActiveCell, activeCellAtom } from "@/lib/shot-table/active-cell";
import { TABLE_COLUMNS } from "@/lib/shot-table/cell-navigation";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

function useActiveCell(shotId: string): ActiveCell | null {
  const cellAtom = useMemo(
    () =>
      atom((get) => {
        const cell = get(activeCellAtom);
        return cell?.shotId === shotId ? cell : null;
      }),
    [shotId],
  );
  return useAtomValue(cellAtom);
}

function DragHandle() {
  return (
    <View
      aria-hidden
      testID="drag-handle"
      className={cn(
        "web:cursor-grab web:touch-none items-end justify-center",
        COLUMN_CLASSES.handle,
      )}
    >
      <IconGripVertical size={14} color={colors.input} />
    </View>
  );
}

type TableRowProps = { shotId: string; isSceneStart: boolean };

export function TableRow({ shotId, isSceneStart }: TableRowProps) {
  const { t } = useTranslation("shots");
  const projectId = useProjectId();
  const { canEdit, canTrack } = usePermissions();
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);
  const activeCell = useActiveCell(shotId);
  const { addImages } = useProjectActions();
  const rowRef = useRef<ViewInstance>(null);
  const isDragOver = useImageTransfer(
    rowRef,
    canEdit ? (images) => void addImages(shotId, images) : undefined,
  );
  if (!shot) return null;

  return (
    <View
      ref={rowRef}
      className={cn(
        "flex-1 flex-row border-t select-none",
        isSceneStart ? "border-selected" : "border-surface-elevated",
        isDragOver && "bg-primary-tint",
      )}
    >
      {canEdit ? <DragHandle /> : <View className={COLUMN_CLASSES.handle} />}
      {TABLE_COLUMNS.map((column) => (
        <Fragment key={column}>
          {column === "content" && (
            <Pressable
              role="button"
              aria-label={t("action.open", { number })}
              tabIndex={-1}
              onPress={() => openShot(projectId, shotId)}
              className={cn("justify-center px-1 active:opacity-70", COLUMN_CLASSES.frame)}
            >
              <ShotFrame
                shotId={shotId}
                size="thumbnail"
                isCropped
                className="h-7 rounded-md xl:h-9"
              />
            </Pressable>
          )}
          <TableCell
            shot={shot}
            number={number}
            column={column}
            isSceneStart={isSceneStart}
            isEditable={column === "status" ? canTrack : canEdit && column !== "number"}
            activeCell={activeCell?.column === column ? activeCell : null}
          />
        </Fragment>
      ))}
      {canEdit ? (
        <RowMenuButton
          shotId={shotId}
          number={number}
          hitSlop={{ left: 12 }}
          className={cn("pl-1", COLUMN_CLASSES.menu)}
        />
      ) : (
        <View className={COLUMN_CLASSES.menu} />
      )}
    </View>
  );
}
