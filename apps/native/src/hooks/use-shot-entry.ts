import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useEntryContent } from "@/hooks/use-entry-content";
import { useEntryDraft } from "@/hooks/use-entry-draft";
import { type EntryImages, useEntryImages } from "@/hooks/use-entry-images";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useScene } from "@/hooks/use-scenes";
import { useShot, useShotIds } from "@/hooks/use-shots";
import type { Shot } from "@/lib/api/types";
import {
  createDraft,
  type DraftError,
  type EntryDraft,
  isDraftTouched,
  parseDraft,
} from "@/lib/shot-entry/draft";
import { activeRowAtom } from "@/lib/shot-list/active-row";
import { haptics } from "@/utils/haptics";

export type ShotEntry = Omit<EntryImages, "moveImagesToShot"> & {
  draft: EntryDraft;
  /** Undefined while new shots are appended. */
  afterShotId: string | undefined;
  /** The shot that the new one will follow. */
  previousShotId: string | undefined;
  savedShotId: string | undefined;
  error: DraftError | undefined;
  updateDraft: (changes: Partial<EntryDraft>) => void;
  changeContent: (text: string) => void;
  /** Returns the invalid field if there is one. */
  submit: () => DraftError | undefined;
  /** Null returns to appending. */
  insertAfter: (shot: Shot | null) => void;
  revealPosition: () => void;
  finish: () => void;
};

/** The state and commands of the entry row, shared by its phone and table layouts. */
export function useShotEntry(): ShotEntry {
  const { t } = useTranslation("shots");
  const { createShot } = useProjectActions();
  const setActiveRow = useSetAtom(activeRowAtom);
  const lastShot = useShot(useShotIds().at(-1));
  const { draft, getLatestDraft, updateDraft } = useEntryDraft(() => createDraft(lastShot));
  const { changeContent, markSubmitted } = useEntryContent({ getLatestDraft, updateDraft });
  const { images, attachImages, detachImage, moveImagesToShot } = useEntryImages();
  const [savedShotId, setSavedShotId] = useState<string>();
  const [rejectedField, setRejectedField] = useState<DraftError["field"]>();

  // Another member may have deleted the scene or the shot that the draft refers to.
  const scene = useScene(draft.sceneId);
  const afterShotId = useShot(draft.afterShotId ?? undefined)?.id;
  const previousShotId = afterShotId ?? lastShot?.id;

  function submit(): DraftError | undefined {
    const latestDraft = getLatestDraft();
    if (!isDraftTouched(latestDraft) && images.length === 0) return;

    const { values, errors } = parseDraft(latestDraft, t);
    setRejectedField(errors[0]?.field);
    if (errors.length > 0) return errors[0];

    const shotId = createShot(
      { ...values, sceneId: scene?.id ?? null },
      { afterShotId: latestDraft.afterShotId ?? undefined },
    );
    if (!shotId) return;
    moveImagesToShot(shotId);
    markSubmitted(latestDraft.content);
    updateDraft(createDraft(latestDraft, afterShotId ? shotId : null));
    setSavedShotId(shotId);
    setActiveRow({ shotId, state: "saved" });
    haptics.light();
  }

  function insertAfter(shot: Shot | null): void {
    const previousShot = shot ?? lastShot;
    const { sceneId, shotSize } = createDraft(previousShot);
    updateDraft({
      afterShotId: shot && shot !== lastShot ? shot.id : null,
      sceneId,
      ...(!getLatestDraft().isSizeChosen && { shotSize }),
    });
    setActiveRow(previousShot ? { shotId: previousShot.id, state: "anchor" } : null);
  }

  function finish(): void {
    if (afterShotId && !isDraftTouched(getLatestDraft())) insertAfter(null);
    setSavedShotId(undefined);
    setActiveRow(null);
  }

  return {
    draft,
    images,
    afterShotId,
    previousShotId,
    savedShotId,
    // A half-typed number is not an error until Enter rejects it; over-long text is at once.
    error: parseDraft(draft, t).errors.find(({ field }) =>
      [rejectedField, "content", "dialogue"].includes(field),
    ),
    updateDraft,
    changeContent,
    attachImages,
    detachImage,
    submit,
    insertAfter,
    revealPosition: () =>
      setActiveRow(previousShotId ? { shotId: previousShotId, state: "anchor" } : null),
    finish,
  };
}
