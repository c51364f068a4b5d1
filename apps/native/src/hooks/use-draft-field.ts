import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

const COMMIT_DELAY_MS = 1000;

type DraftFieldOptions = {
  /** The synced value, as text. */
  value: string;
  /** Saves `text`. Returning false, for invalid text or a failed write, keeps the text in the field. */
  onCommit: (text: string) => boolean | void;
  /** False for a field whose partial text is a wrong value, such as "3" on the way to "35". */
  shouldCommitOnPause?: boolean;
};

export type DraftField = {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/**
 * Returns TextInput props for a synced field. From the first keystroke until blur, the field shows the
 * user's text whatever arrives. It commits after a pause, on blur, on unmount and on leaving the app.
 */
export function useDraftField({
  value,
  onCommit,
  shouldCommitOnPause = true,
}: DraftFieldOptions): DraftField {
  const [draft, setDraft] = useState<string | null>(null);
  // Holds the handler of the render in which the text was typed, so the text goes to the row it was typed in.
  const uncommittedEdit = useRef<{ text: string; onCommit: DraftFieldOptions["onCommit"] } | null>(
    null,
  );

  function commit(): boolean {
    const edit = uncommittedEdit.current;
    if (edit?.onCommit(edit.text) === false) return false;
    uncommittedEdit.current = null;
    return true;
  }

  const commitFromEffect = useEffectEvent(commit);

  useEffect(() => {
    if (draft === null || !shouldCommitOnPause) return;
    const timer = setTimeout(() => commitFromEffect(), COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, shouldCommitOnPause]);

  const isEditing = draft !== null;
  useEffect(() => {
    if (!isEditing) return;
    const subscription = AppState.addEventListener("change", () => commitFromEffect());
    return () => {
      subscription.remove();
      commitFromEffect();
    };
  }, [isEditing]);

  return {
    value: draft ?? value,
    onChangeText(text) {
      uncommittedEdit.current = { text, onCommit };
      setDraft(text);
    },
    onBlur() {
      if (commit()) setDraft(null);
    },
  };
}
