import { useKeyboardShortcuts } from "@/hooks/use-keyboard-shortcuts";
import { useShot } from "@/hooks/use-shots";
import { useTakeActions } from "@/hooks/use-take-actions";

interface PagerShortcutsProps {
  shotId: string;
  onPrevious: () => void;
  onNext: () => void;
}

/** A component instead of a hook, so that subscribing to the shot does not re-render the pager. */
export function PagerShortcuts({ shotId, onPrevious, onNext }: PagerShortcutsProps) {
  const { addTake, removeTake, toggleShot } = useTakeActions(useShot(shotId));

  useKeyboardShortcuts({
    ArrowLeft: onPrevious,
    ArrowRight: onNext,
    ArrowUp: addTake,
    "+": addTake,
    "=": addTake,
    ArrowDown: removeTake,
    "-": removeTake,
    m: toggleShot,
  });
  return null;
}
