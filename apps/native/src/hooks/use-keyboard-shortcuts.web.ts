import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { KeyboardShortcuts } from "@/hooks/use-keyboard-shortcuts";

function isHandledByTarget({ key, target }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.closest("input, textarea, select, [role=menu], [role=alertdialog]")) return true;
  return (key === "Enter" || key === " ") && target.matches("button:focus-visible, a");
}

/** Runs `shortcuts` while the screen is focused and no field or menu takes the key. */
export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.metaKey || event.ctrlKey || event.altKey || isHandledByTarget(event)) return;
    const handler = shortcuts[event.key.length === 1 ? event.key.toLowerCase() : event.key];
    if (!handler) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    window.addEventListener("keydown", handleKeyDown);
    return () => window.removeEventListener("keydown", handleKeyDown);
  }, [isFocused]);
}
