import { atom, useAtom, useSetAtom } from "jotai";
import { type RefObject, useEffect, useRef } from "react";
import type { TextInputInstance } from "react-native";

const isFocusRequestedAtom = atom(false);

/** Returns a function that focuses the entry row after the next render, which may mount it. */
export function useRequestEntryFocus(): () => void {
  const setIsFocusRequested = useSetAtom(isFocusRequestedAtom);
  return () => setIsFocusRequested(true);
}

/** Returns the ref of the entry row's content input, and serves the requests to focus it. */
export function useEntryFocus(): RefObject<TextInputInstance | null> {
  const contentInputRef = useRef<TextInputInstance>(null);
  const [isFocusRequested, setIsFocusRequested] = useAtom(isFocusRequestedAtom);

  useEffect(() => {
    if (!isFocusRequested) return;
    contentInputRef.current?.focus();
    setIsFocusRequested(false);
  }, [isFocusRequested, setIsFocusRequested]);

  return contentInputRef;
}
