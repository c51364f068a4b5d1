import { type RefObject, useEffect, useRef } from "react";

type Focusable = { focus(options?: FocusOptions): void };

/** Unlike `autoFocus`, does not scroll, so a virtualized row can remount outside the viewport. */
export function useFocusOnMount<T extends Focusable>(isEnabled = true): RefObject<T | null> {
  const ref = useRef<T>(null);
  useEffect(() => {
    if (isEnabled) ref.current?.focus({ preventScroll: true });
  }, [isEnabled]);
  return ref;
}
