import IconCornerDownLeft from "@tabler/icons-react-native/IconCornerDownLeft";
import { type RefObject, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View, type TextInputInstance } from "react-native";

import { EntryContentField } from "@/components/shot-entry/entry-content-field";
import { EntryImageButton } from "@/components/shot-entry/entry-image-button";
import { EntryOptions } from "@/components/shot-entry/entry-options";
import type { PanelName } from "@/components/shot-entry/entry-panel";
import { EntryStatus, SavedNotice } from "@/components/shot-entry/entry-status";
import { ShotTotals } from "@/components/shot-list/shot-totals";
import { Button } from "@/components/ui/button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/ui/text";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type EntryToolbarProps = { entry: ShotEntry; contentInputRef: RefObject<TextInputInstance | null> };

/** The phone's entry row. One input stays mounted through every state, so the keyboard stays up. */
export function EntryToolbar({ entry, contentInputRef }: EntryToolbarProps) {
  const { t } = useTranslation("shots");

  const [isOpen, setIsOpen] = useState(false);
  const [panel, setPanel] = useState<PanelName | null>(null);

  // Moving the focus first keeps the keyboard up when a panel's own input unmounts.
  function showPanel(name: PanelName | null): void {
    contentInputRef.current?.focus();
    setPanel(name);
  }

  function togglePanel(name: PanelName): void {
    showPanel(name === panel ? null : name);
  }

  function closePanel(): void {
    showPanel(null);
  }

  function submit(): void {
    const error = entry.submit();
    showPanel(error && error.field !== "content" ? error.field : null);
  }

  function open(): void {
    if (isOpen) return;
    setIsOpen(true);
    entry.revealPosition();
  }

  function close(): void {
    Keyboard.dismiss();
    setIsOpen(false);
    setPanel(null);
    entry.finish();
  }

  // Android's Back hides the keyboard and leaves the input focused.
  useEffect(() => {
    if (!isOpen || panel !== null) return;
    const subscription = Keyboard.addListener("keyboardDidHide", close);
    return () => subscription.remove();
  });

  return (
    <View
      className={cn(
        "border-border border-t pb-2",
        isOpen ? "bg-card" : "bg-surface-navigation pt-2",
      )}
    >
      {isOpen && (
        <View className="min-h-11 flex-row items-center gap-2 pr-2.5 pl-4">
          <EntryStatus entry={entry}>
            {entry.savedShotId ? (
              <SavedNotice shotId={entry.savedShotId} />
            ) : (
              <Text variant="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {t("entry.hint")}
              </Text>
            )}
          </EntryStatus>
          <Button
            variant="ghost"
            size="sm"
            label={t("done")}
            className="min-w-11"
            onPress={close}
          />
        </View>
      )}
      <View
        className={cn("flex-row", isOpen ? "items-end gap-1.5 px-2.5" : "items-center gap-4 px-4")}
      >
        {isOpen ? (
          <EntryImageButton
            images={entry.images}
            className="size-12 rounded-xl"
            onPress={() => togglePanel("images")}
          />
        ) : (
          <ShotTotals />
        )}
        <EntryContentField
          entry={entry}
          inputRef={contentInputRef}
          isOpen={isOpen}
          onFocus={open}
          onSubmit={submit}
        />
        {isOpen && (
          <PressableScale
            aria-label={t("entry.save")}
            onPress={submit}
            className="bg-primary size-12 items-center justify-center rounded-xl"
          >
            <IconCornerDownLeft size={22} color={colors.onPrimary} />
          </PressableScale>
        )}
      </View>
      {isOpen && (
        <EntryOptions
          entry={entry}
          panel={panel}
          onTogglePanel={togglePanel}
          onClosePanel={closePanel}
          onSubmit={submit}
        />
      )}
    </View>
  );
}
