import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import type { TextInputInstance } from "react-native";

import { AUTO_HEIGHT_CLASS, ShotTextInput } from "@/components/shot-fields/shot-text-input";
import { ActiveCellFrame } from "@/components/shot-table/active-cell-frame";
import {
  CELL_PADDING_CLASS,
  MAX_COLUMN_FONT_SCALE,
  isNumericColumn,
} from "@/components/shot-table/column-classes";
import { useFieldEditor } from "@/hooks/use-field-editor";
import { useFocusOnMount } from "@/hooks/use-focus-on-mount";
import type { Shot } from "@/lib/api/types";
import { type ActiveCell, activeCellAtom, cellErrorAtom } from "@/lib/shot-table/active-cell";
import { cn } from "@/utils/cn";

export type TextColumn = "content" | "dialogue" | "focalLengthMm" | "durationSec";

type TextCellEditorProps = { shot: Shot; cell: ActiveCell; field: TextColumn; label: string };

/**
 * The input is focused, with its text selected, even before editing starts. The first key then
 * replaces the text as in a spreadsheet, and an input method can compose from that key.
 */
export function TextCellEditor({ shot, cell, field, label }: TextCellEditorProps) {
  const editor = useFieldEditor(shot, field);
  const inputRef = useFocusOnMount<TextInputInstance>();
  const setActiveCell = useSetAtom(activeCellAtom);
  const setCellError = useSetAtom(cellErrorAtom);
  const isNumeric = isNumericColumn(field);
  const editingSelection = { start: isNumeric ? 0 : editor.text.length, end: editor.text.length };
  const [selection, setSelection] = useState(cell.isEditing ? editingSelection : undefined);

  useEffect(() => {
    setCellError(editor.error);
    return () => setCellError(undefined);
  }, [editor.error, setCellError]);

  function setIsEditing(isEditing: boolean): void {
    if (isEditing !== cell.isEditing) setActiveCell({ ...cell, isEditing });
  }

  const editing = {
    commit: editor.commit,
    isInvalid: editor.error !== undefined,
    start: () => {
      setSelection(editingSelection);
      setIsEditing(true);
    },
    stop: () => setIsEditing(false),
    cancel: () => {
      editor.cancel();
      setIsEditing(false);
    },
  };

  return (
    <ActiveCellFrame cell={cell} editing={editing}>
      <ShotTextInput
        ref={inputRef}
        aria-label={label}
        multiline={!isNumeric}
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        inputMode={isNumeric ? "decimal" : "text"}
        submitBehavior="blurAndSubmit"
        value={editor.text}
        selection={cell.isEditing ? selection : { start: 0, end: editor.text.length }}
        onSelectionChange={() => setSelection(undefined)}
        onPointerDown={() => setIsEditing(true)}
        onChangeText={(text) => {
          editor.changeText(text);
          setSelection(undefined);
          setIsEditing(true);
        }}
        onBlur={editor.commit}
        onSubmitEditing={() => setActiveCell(null)}
        className={cn(
          CELL_PADDING_CLASS,
          isNumeric
            ? "h-full text-right font-mono text-[12px]"
            : `${AUTO_HEIGHT_CLASS} web:leading-[18px] max-h-9 text-[14px]`,
          !cell.isEditing && "web:selection:bg-transparent",
        )}
      />
    </ActiveCellFrame>
  );
}
