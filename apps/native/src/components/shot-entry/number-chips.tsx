import { useTranslation } from "react-i18next";

import { ChipStrip } from "@/components/shot-entry/chip-strip";
import { EntryChip } from "@/components/shot-entry/entry-chip";
import { EntryInput } from "@/components/shot-entry/entry-input";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import { parseNumberInput } from "@/lib/shots/fields";

const NUMBER_FIELDS = {
  focalLengthMm: { unit: "mm", inputMode: "numeric", presets: [24, 35, 50, 85, 100, 135, 200] },
  durationSec: { unit: "s", inputMode: "decimal", presets: [1, 2, 3, 4, 5, 6, 8, 10, 15] },
} as const;

type NumberChipsProps = {
  field: keyof typeof NUMBER_FIELDS;
  entry: ShotEntry;
  onChoose: (text: string) => void;
  onSubmit: () => void;
};

/** An input for any value, followed by the usual ones. */
export function NumberChips({ field, entry, onChoose, onSubmit }: NumberChipsProps) {
  const { t } = useTranslation("shots");
  const { unit, inputMode, presets } = NUMBER_FIELDS[field];
  const text = entry.draft[field];

  return (
    <ChipStrip>
      <EntryInput
        selectTextOnFocus
        aria-label={t(`field.${field}`)}
        placeholder={unit}
        inputMode={inputMode}
        value={text}
        onChangeText={(value) => entry.updateDraft({ [field]: value })}
        isInvalid={entry.error?.field === field}
        onSubmit={onSubmit}
        className="h-13 w-20 text-center font-mono"
      />
      {presets.map((preset) => {
        const isSelected = preset === parseNumberInput(text);
        return (
          <EntryChip
            key={preset}
            label={`${preset}${unit}`}
            isSelected={isSelected}
            onPress={() => onChoose(isSelected ? "" : String(preset))}
          />
        );
      })}
    </ChipStrip>
  );
}
