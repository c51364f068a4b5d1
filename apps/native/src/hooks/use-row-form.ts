import { useState } from "react";
import type { z } from "zod";

import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useGoBack } from "@/hooks/use-go-back";

type RowFormOptions<Input, Output> = {
  initialValues: Input;
  schema: z.ZodType<Output, Input>;
  /**
   * `changes` omits the untouched fields, so a save never reverts another member's edit.
   * Returns the result of a project action; the editor stays open after a failed one.
   */
  onSave: (values: Output, changes: Partial<Output>) => string | boolean | null;
};

export type RowForm<Input> = {
  values: Input;
  setValues: (values: Partial<Input>) => void;
  /** False until the first attempt to save. */
  isInvalid: (field: keyof Input) => boolean;
  save: () => void;
  /** Leaves without asking about unsaved input. */
  close: () => void;
};

/** The state of an editor that saves one row and then closes. */
export function useRowForm<Input extends object, Output extends Record<keyof Input, unknown>>({
  initialValues,
  schema,
  onSave,
}: RowFormOptions<Input, Output>): RowForm<Input> {
  const [savedValues] = useState(initialValues);
  const [values, setAllValues] = useState(initialValues);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const fields = Object.keys(values) as (keyof Input)[];
  const changedFields = fields.filter((field) => values[field] !== savedValues[field]);
  const allowRemoval = useDiscardGuard(changedFields.length > 0);
  const goBack = useGoBack();
  const { data, error } = schema.safeParse(values);

  function close(): void {
    allowRemoval();
    goBack();
  }

  function save(): void {
    setHasTriedToSave(true);
    if (!data) return;
    const changes: Partial<Output> = {};
    for (const field of changedFields) changes[field] = data[field];
    if (onSave(data, changes)) close();
  }

  return {
    values,
    setValues: (changes) => setAllValues((previous) => ({ ...previous, ...changes })),
    isInvalid: (field) => hasTriedToSave && !!error?.issues.some(({ path }) => path[0] === field),
    save,
    close,
  };
}
