import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useMMKVString } from "react-native-mmkv";

import { useDraftField } from "@/hooks/use-draft-field";
import { useProjectActions } from "@/hooks/use-project-actions";
import type { Shot } from "@/lib/api/types";
import {
  formatFieldText,
  type ParsedField,
  parseFieldText,
  parseShotNumber,
  type ShotTextField,
} from "@/lib/shot-entry/text-fields";
import { getAccountStorage, storeOptionalValue } from "@/lib/storage";
import { toast } from "@/lib/toast";

export type FieldEditor = {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
  /** Saves the typed text. Returns false, and keeps the text, if it is invalid. */
  commit: () => boolean;
  cancel: () => void;
};

/** Edits one text field of `shot`. Invalid text stays on the device until it is corrected. */
export function useFieldEditor(
  shot: Shot,
  field: ShotTextField,
  { shouldCommitOnPause = false } = {},
): FieldEditor {
  const { t } = useTranslation("shots");
  const { updateShot, getSnapshot } = useProjectActions();
  const storageKey = `shot-field.${shot.id}.${field}`;
  const [invalidText, setInvalidText] = useMMKVString(storageKey, getAccountStorage());
  const savedText = formatFieldText(shot, field);

  function parseText(text: string): ParsedField {
    if (field !== "number") return parseFieldText(field, text, t);
    const otherShots = getSnapshot().shots.filter(({ id }) => id !== shot.id);
    return parseShotNumber(
      text,
      otherShots.map(({ number }) => number),
      t,
    );
  }

  const draft = useDraftField({
    value: invalidText ?? savedText,
    shouldCommitOnPause,
    onCommit: (text) => {
      const { values } = parseText(text);
      if (values) setInvalidText(undefined);
      else storeOptionalValue(getAccountStorage(), storageKey, text);
      return values !== undefined && updateShot(shot.id, values);
    },
  });
  const error = draft.value === savedText ? undefined : parseText(draft.value).error;

  const reportUnsavedText = useEffectEvent(() => {
    if (error) toast.error(t("invalid.notSaved", { reason: error }));
  });
  useEffect(() => () => reportUnsavedText(), []);

  return {
    text: draft.value,
    error,
    changeText: draft.onChangeText,
    commit: () => {
      draft.onBlur();
      return error === undefined;
    },
    cancel: () => {
      draft.onChangeText(savedText);
      draft.onBlur();
    },
  };
}
