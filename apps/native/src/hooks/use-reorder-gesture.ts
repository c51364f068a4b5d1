import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import type { ReorderableListProps } from "react-native-reorderable-list";

type ReorderGesture = ReorderableListProps<unknown>["panGesture"];

/** Returns a ReorderableList's pan gesture, which leaves horizontal swipes to other handlers. */
export function useReorderGesture(): ReorderGesture {
  // The list takes a builder gesture, but its types name the hook gesture of gesture-handler 3.
  const [gesture] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));
  return gesture as unknown as ReorderGesture;
}
