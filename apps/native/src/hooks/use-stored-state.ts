import { useRef, useState } from "react";
import type { z } from "zod";

import { getAccountStorage, storeOptionalValue } from "@/lib/storage";
import { parseJson } from "@/utils/parse-json";

type StoredState<T> = {
  value: T;
  /** Includes changes that have not rendered yet, as when Enter follows a key in the same batch. */
  getLatestValue: () => T;
  setValue: (value: T) => void;
};

/** State that is written to the account's storage under `key`, so that it survives a restart. */
export function useStoredState<T>(
  key: string,
  schema: z.ZodType<T>,
  createInitialValue: () => T,
): StoredState<T> {
  const [value, setRenderedValue] = useState(
    () => parseJson(getAccountStorage().getString(key), schema) ?? createInitialValue(),
  );
  const latestValueRef = useRef(value);

  function setValue(nextValue: T): void {
    latestValueRef.current = nextValue;
    setRenderedValue(nextValue);
    storeOptionalValue(getAccountStorage(), key, JSON.stringify(nextValue));
  }

  return { value, getLatestValue: () => latestValueRef.current, setValue };
}
