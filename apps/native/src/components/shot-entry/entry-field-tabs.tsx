import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { PanelName } from "@/components/shot-entry/entry-panel";
import { Text } from "@/components/ui/text";
import { useScene } from "@/hooks/use-scenes";
import { formatDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import { formatShortSceneTitle } from "@/lib/format/scene";
import { type EntryDraft, parseDraft } from "@/lib/shot-entry/draft";
import { cn } from "@/utils/cn";

type TabName = Exclude<PanelName, "images">;

type FieldTabProps = {
  name: TabName;
  value: string;
  isOpen: boolean;
  isInvalid: boolean;
  onToggle: (name: PanelName) => void;
};

const FieldTab = memo(function FieldTab({
  name,
  value,
  isOpen,
  isInvalid,
  onToggle,
}: FieldTabProps) {
  const { t } = useTranslation("shots");
  const label = t(`column.${name}`);

  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      aria-expanded={isOpen}
      onPress={() => onToggle(name)}
      className={cn(
        "border-selected active:bg-selected min-h-11.5 justify-center py-1 pr-1 pl-2",
        name === "sceneId" ? "flex-11" : "border-l",
        name === "movement" && "flex-11",
        name === "focalLengthMm" && "flex-8",
        (name === "durationSec" || name === "dialogue") && "flex-9",
        isOpen && "bg-primary-tint",
      )}
    >
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className={cn("text-[11px] leading-[15px]", isOpen && "text-primary")}
      >
        {label}
      </Text>
      <Text
        variant="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className={cn(
          "font-sans-semibold",
          value ? "text-foreground" : "text-primary",
          isInvalid && "text-destructive",
        )}
      >
        {value || t("entry.addValue")}
      </Text>
    </Pressable>
  );
});

type EntryFieldTabsProps = {
  draft: EntryDraft;
  openPanel: PanelName | null;
  onToggle: (name: PanelName) => void;
};

/** Shows the row's other values. Pressing one opens its panel. */
export function EntryFieldTabs({ draft, openPanel, onToggle }: EntryFieldTabsProps) {
  const { t } = useTranslation("shots");
  const scene = useScene(draft.sceneId);
  const { values, errors } = parseDraft(draft, t);
  const tabs: [TabName, string][] = [
    ["sceneId", scene ? formatShortSceneTitle(scene) : ""],
    ["movement", t(`movement.${values.movement}`, { ns: "film" })],
    ["focalLengthMm", formatFocalLength(values.focalLengthMm)],
    ["durationSec", formatDuration(values.durationSec)],
    ["dialogue", values.dialogue],
  ];

  return (
    <View className="bg-surface-elevated mx-2.5 flex-row overflow-hidden rounded-[10px]">
      {tabs.map(([name, value]) => {
        const error = errors.find(({ field }) => field === name);
        return (
          <FieldTab
            key={name}
            name={name}
            value={error ? draft[error.field] : value}
            isOpen={name === openPanel}
            isInvalid={error !== undefined}
            onToggle={onToggle}
          />
        );
      })}
    </View>
  );
}
