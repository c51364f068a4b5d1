import { useIsFocused } from "expo-router";
import { useState } from "react";

/**
 * Returns `value`, or while the screen is hidden the last value that it showed. Tabs stay mounted,
 * and a hidden one would otherwise render again for each shot entered in another.
 */
export function useValueWhileFocused<T>(value: T): T {
  const isFocused = useIsFocused();
  const [shownValue, setShownValue] = useState(value);
  if (isFocused && shownValue !== value) setShownValue(value);
  return shownValue;
}
