import { View } from "react-native";

import { EntryFieldTabs } from "@/components/shot-entry/entry-field-tabs";
import { EntryPanel, type PanelName } from "@/components/shot-entry/entry-panel";
import { SizeChips } from "@/components/shot-entry/size-chips";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import type { ShotSize } from "@/lib/api/types";

type EntryOptionsProps = {
  entry: ShotEntry;
  panel: PanelName | null;
  onTogglePanel: (name: PanelName) => void;
  onClosePanel: () => void;
  onSubmit: () => void;
};

/** The two rows below the content input: the size chips or an open panel, then the field tabs. */
export function EntryOptions({
  entry,
  panel,
  onTogglePanel,
  onClosePanel,
  onSubmit,
}: EntryOptionsProps) {
  const { draft, updateDraft } = entry;

  function chooseSize(shotSize: ShotSize): void {
    updateDraft({ shotSize, isSizeChosen: true });
    onClosePanel();
  }

  // Created outside the conditional, so that the compiler memoizes it and typing skips the chips.
  const sizeChips = <SizeChips value={draft.shotSize} onChange={chooseSize} />;

  return (
    <>
      <View className="mt-2 mb-1.5 h-13">
        {panel ? (
          <EntryPanel name={panel} entry={entry} onSubmit={onSubmit} onClose={onClosePanel} />
        ) : (
          sizeChips
        )}
      </View>
      <EntryFieldTabs draft={draft} openPanel={panel} onToggle={onTogglePanel} />
    </>
  );
}
