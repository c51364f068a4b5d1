import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { AttachedImages } from "@/components/shot-entry/attached-images";
import { EntryStatus } from "@/components/shot-entry/entry-status";
import { ShotTotals } from "@/components/shot-list/shot-totals";
import { Text } from "@/components/ui/text";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import { cellErrorAtom, hasActiveCellAtom } from "@/lib/shot-table/active-cell";

function KeyHint({ keys, label }: { keys: string; label: string }) {
  return (
    <View className="mr-3 shrink flex-row items-center gap-1.5">
      <Text
        variant="mono"
        className="bg-surface-elevated text-muted shrink-0 overflow-hidden rounded-sm px-1.5"
      >
        {keys}
      </Text>
      <Text variant="secondary" numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

function TableHints() {
  const { t } = useTranslation("shots");
  const isCellActive = useAtomValue(hasActiveCellAtom);
  const cellError = useAtomValue(cellErrorAtom);

  if (cellError) {
    return (
      <Text role="alert" variant="secondary" className="text-destructive">
        {cellError}
      </Text>
    );
  }
  // Only a browser reports Tab, Escape and the arrow keys.
  if (Platform.OS !== "web") {
    return !isCellActive && <KeyHint keys="Enter" label={t("table.enterHint")} />;
  }
  if (isCellActive) {
    return (
      <>
        <KeyHint keys="Enter" label={t("table.editHint")} />
        <KeyHint keys="Tab" label={t("table.tabHint")} />
        <KeyHint keys="Esc" label={t("table.escapeHint")} />
      </>
    );
  }
  return (
    <>
      <KeyHint keys="Enter" label={t("table.enterHint")} />
      <KeyHint keys="↑" label={t("table.arrowHint")} />
    </>
  );
}

/** Without `entry`, as for a read-only role, it shows only the totals. */
export function TableFooter({ entry }: { entry?: ShotEntry }) {
  return (
    <View className="border-border min-h-13.25 flex-row items-center justify-end gap-2 border-t px-6">
      {entry && (
        <>
          <AttachedImages entry={entry} />
          <EntryStatus entry={entry}>
            <TableHints />
          </EntryStatus>
        </>
      )}
      <ShotTotals isInline />
    </View>
  );
}
