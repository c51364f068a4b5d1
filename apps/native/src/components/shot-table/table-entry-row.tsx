import { useIsFocused } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  type KeyDownEvent,
  Platform,
  View,
  type TextInputInstance,
  type ViewInstance,
} from "react-native";

import { EntryImageButton } from "@/components/shot-entry/entry-image-button";
import { EntryInput } from "@/components/shot-entry/entry-input";
import { useFieldOptions } from "@/components/shot-fields/use-field-options";
import { COLUMN_CLASSES, MAX_COLUMN_FONT_SCALE } from "@/components/shot-table/column-classes";
import { EntrySceneSelect } from "@/components/shot-table/entry-scene-select";
import { EntrySelect } from "@/components/shot-table/entry-select";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useImageTransfer } from "@/hooks/use-image-transfer";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import { useNextShotNumber } from "@/hooks/use-shots";
import { formatDuration } from "@/lib/format/duration";
import type { EntryTextField } from "@/lib/shot-entry/draft";
import { pickImages } from "@/lib/shot-entry/pick-images";
import { activeCellAtom, hasActiveCellAtom } from "@/lib/shot-table/active-cell";
import { DEFAULT_SHOT_VALUES } from "@/lib/shots/fields";
import { cn } from "@/utils/cn";
import { isImeKeyEvent } from "@/utils/is-ime-key-event";

const TEXT_CLASS = "mx-0.5 h-11 px-2 text-[14px]";
const NUMBER_CLASS = "mx-0.5 h-11 px-1 text-right font-mono text-[12px] xl:px-2";

type TableEntryRowProps = {
  entry: ShotEntry;
  contentInputRef: RefObject<TextInputInstance | null>;
};

export function TableEntryRow({ entry, contentInputRef }: TableEntryRowProps) {
  const { t } = useTranslation(["shots", "film"]);
  const { draft, updateDraft } = entry;
  const number = useNextShotNumber(entry.afterShotId);
  const options = useFieldOptions();
  const setActiveCell = useSetAtom(activeCellAtom);
  const hasActiveCell = useAtomValue(hasActiveCellAtom);
  const isScreenFocused = useIsFocused();
  const rowRef = useRef<ViewInstance>(null);
  const isDragOver = useImageTransfer(rowRef, entry.attachImages);
  const focusContent = () => contentInputRef.current?.focus();

  function submit(): void {
    if (!entry.submit()) focusContent();
  }

  async function attachImages(): Promise<void> {
    await entry.attachImages(await pickImages("library", entry.images.length));
    focusContent();
  }

  function handleContentKeyDown(event: KeyDownEvent): void {
    const keyEvent = event.nativeEvent as unknown as KeyboardEvent;
    if (isImeKeyEvent(keyEvent)) return;
    if (keyEvent.key === "Escape") entry.finish();
    if (keyEvent.key === "ArrowUp" && entry.previousShotId) {
      event.preventDefault();
      setActiveCell({ shotId: entry.previousShotId, column: "content", isEditing: false });
    }
  }

  function getInputProps(field: EntryTextField) {
    return {
      "aria-label": t(`field.${field}`),
      value: draft[field],
      onChangeText: (text: string) => updateDraft({ [field]: text }),
      onFocus: () => hasActiveCell && setActiveCell(null),
      isInvalid: entry.error?.field === field,
      maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE,
      onSubmit: submit,
    };
  }

  return (
    <View
      ref={rowRef}
      className={cn(
        "border-border flex-row items-center border-t py-2.5 pl-5",
        isDragOver ? "bg-primary-tint" : "bg-card",
      )}
    >
      <Text
        variant="mono"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        numberOfLines={2}
        className={cn("font-mono-semibold text-primary pl-1.5 xl:pl-2.5", COLUMN_CLASSES.number)}
      >
        {number}
      </Text>
      <EntrySceneSelect
        sceneId={draft.sceneId}
        onChange={(sceneId) => updateDraft({ sceneId })}
        onCreated={focusContent}
        onSubmit={submit}
      />
      <View className={COLUMN_CLASSES.frame}>
        <EntryImageButton
          images={entry.images}
          className="mx-1 h-11 rounded-[10px]"
          onPress={() => void attachImages()}
        />
      </View>
      <View className={COLUMN_CLASSES.content} onKeyDownCapture={handleContentKeyDown}>
        <EntryInput
          {...getInputProps("content")}
          ref={contentInputRef}
          // At a desk, Tab would otherwise pass every row first. A tablet keeps its keyboard down.
          autoFocus={Platform.OS === "web" && isScreenFocused}
          multiline
          aria-label={t("entry.label")}
          placeholder={t("describeShot")}
          onChangeText={entry.changeContent}
          className={cn(TEXT_CLASS, "web:overflow-hidden web:whitespace-nowrap py-3")}
        />
      </View>
      <View className={COLUMN_CLASSES.shotSize}>
        <EntrySelect
          label={t("field.shotSize")}
          text={t(`film:size.${draft.shotSize}`)}
          value={draft.shotSize}
          options={options.shotSize}
          onChange={(shotSize) => updateDraft({ shotSize, isSizeChosen: true })}
          onSubmit={submit}
        />
      </View>
      <View className={COLUMN_CLASSES.movement}>
        <EntrySelect
          label={t("field.movement")}
          text={t(`film:movement.${draft.movement}`)}
          value={draft.movement}
          options={options.movement}
          onChange={(movement) => updateDraft({ movement })}
          onSubmit={submit}
        />
      </View>
      <View className={COLUMN_CLASSES.focalLengthMm}>
        <EntryInput
          {...getInputProps("focalLengthMm")}
          inputMode="numeric"
          placeholder="mm"
          className={NUMBER_CLASS}
        />
      </View>
      <View className={COLUMN_CLASSES.dialogue}>
        <EntryInput
          {...getInputProps("dialogue")}
          placeholder={t("field.dialogue")}
          className={TEXT_CLASS}
        />
      </View>
      <View className={COLUMN_CLASSES.durationSec}>
        <EntryInput
          {...getInputProps("durationSec")}
          inputMode="decimal"
          placeholder={formatDuration(DEFAULT_SHOT_VALUES.durationSec)}
          className={NUMBER_CLASS}
        />
      </View>
      <View className="w-21 px-2 xl:w-36 xl:pr-6">
        <Button
          label={t("entry.add")}
          aria-label={t("entry.save")}
          size="sm"
          className="min-h-11 rounded-[10px]"
          onPress={submit}
        />
      </View>
    </View>
  );
}
