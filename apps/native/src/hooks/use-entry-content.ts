import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { EntryDraftAccess } from "@/hooks/use-entry-draft";
import { useProjectId } from "@/hooks/use-project";
import { confirm } from "@/lib/confirm";
import { setPendingImportText } from "@/lib/imports/pending-import-text";
import { countNonBlankLines, getInsertedText, joinLines } from "@/lib/shot-entry/pasted-text";
import {
  createSubmittedPrefix,
  removeSubmittedPrefix,
  type SubmittedPrefix,
} from "@/lib/shot-entry/submitted-prefix";

type EntryContent = {
  changeContent: (nativeText: string) => void;
  markSubmitted: (text: string) => void;
};

/** Handles the text changes of the entry row's content input, including a paste of several lines. */
export function useEntryContent({ getLatestDraft, updateDraft }: EntryDraftAccess): EntryContent {
  const { t } = useTranslation("shots");
  const projectId = useProjectId();
  const submittedPrefixRef = useRef<SubmittedPrefix | null>(null);

  async function offerImport(pastedText: string, previousContent: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t("entry.pasteTitle", { count: countNonBlankLines(pastedText) }),
      message: t("entry.pasteMessage"),
      confirmLabel: t("entry.pasteConfirm"),
    });
    if (!isConfirmed) return;

    updateDraft({ content: previousContent });
    setPendingImportText(pastedText);
    router.push(`/projects/${projectId}/import`);
  }

  function changeContent(nativeText: string): void {
    const { text, prefix } = removeSubmittedPrefix(
      nativeText,
      submittedPrefixRef.current,
      Date.now(),
    );
    submittedPrefixRef.current = prefix;

    const previousContent = getLatestDraft().content;
    updateDraft({ content: joinLines(text) });
    if (countNonBlankLines(text) > 1)
      void offerImport(getInsertedText(previousContent, text), previousContent);
  }

  function markSubmitted(text: string): void {
    // A browser clears the input before it delivers the next key.
    if (Platform.OS !== "web") submittedPrefixRef.current = createSubmittedPrefix(text, Date.now());
  }

  return { changeContent, markSubmitted };
}
