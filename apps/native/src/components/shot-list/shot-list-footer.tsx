import { useAtomValue } from "jotai";
import { View } from "react-native";

import { EntryToolbar } from "@/components/shot-entry/entry-toolbar";
import { ShotActionBar } from "@/components/shot-list/shot-action-bar";
import { ShotTotals } from "@/components/shot-list/shot-totals";
import { TableEntryRow } from "@/components/shot-table/table-entry-row";
import { TableFooter } from "@/components/shot-table/table-footer";
import { useEntryFocus, useRequestEntryFocus } from "@/hooks/use-entry-focus";
import { usePermissions } from "@/hooks/use-project";
import { useShotEntry } from "@/hooks/use-shot-entry";
import { useShot } from "@/hooks/use-shots";
import type { Shot } from "@/lib/api/types";
import { selectedShotIdAtom } from "@/lib/shot-list/active-row";

type ShotListFooterProps = { isTable: boolean };

// The entry state lives here, beside the list and not above it, so that typing renders no row.
function EditorFooter({ isTable }: ShotListFooterProps) {
  const entry = useShotEntry();
  const contentInputRef = useEntryFocus();
  const requestFocus = useRequestEntryFocus();
  const selectedShot = useShot(useAtomValue(selectedShotIdAtom));

  function insertBelow(shot: Shot): void {
    entry.insertAfter(shot);
    requestFocus();
  }

  const actionBar = selectedShot && (
    <ShotActionBar shot={selectedShot} onInsertBelow={insertBelow} />
  );
  if (!isTable)
    return actionBar ?? <EntryToolbar entry={entry} contentInputRef={contentInputRef} />;
  return (
    <>
      <TableEntryRow entry={entry} contentInputRef={contentInputRef} />
      {actionBar ?? <TableFooter entry={entry} />}
    </>
  );
}

export function ShotListFooter({ isTable }: ShotListFooterProps) {
  const { canEdit } = usePermissions();

  if (canEdit) return <EditorFooter isTable={isTable} />;
  if (isTable) return <TableFooter />;
  return (
    <View className="border-border bg-surface-navigation border-t px-4 py-2.5">
      <ShotTotals />
    </View>
  );
}
