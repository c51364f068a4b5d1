import { useMemo } from "react";

import { MarkShotButton } from "@/components/on-set/mark-shot-button";
import { TakeCounter } from "@/components/on-set/take-counter";
import { useShot } from "@/hooks/use-shots";
import { useTakeActions } from "@/hooks/use-take-actions";

interface TakeControlsProps {
  shotId: string;
  isCompact: boolean;
  isDragged: () => boolean;
}

// A browser fires a click when a mouse drag ends over the button that it started on.
function useActionUnlessDragged(action: (() => void) | undefined, isDragged: () => boolean) {
  return useMemo(() => {
    if (!action) return undefined;
    return () => {
      if (!isDragged()) action();
    };
  }, [action, isDragged]);
}

export function TakeControls({ shotId, isCompact, isDragged }: TakeControlsProps) {
  const shot = useShot(shotId);
  const { addTake, removeTake, toggleShot } = useTakeActions(shot);
  const onAdd = useActionUnlessDragged(addTake, isDragged);
  const onRemove = useActionUnlessDragged(removeTake, isDragged);
  const onToggle = useActionUnlessDragged(toggleShot, isDragged);
  if (!shot) return null;

  return (
    <>
      <TakeCounter takes={shot.takes} isCompact={isCompact} onAdd={onAdd} onRemove={onRemove} />
      <MarkShotButton
        isCompleted={shot.status === "shot"}
        isCompact={isCompact}
        onPress={onToggle}
      />
    </>
  );
}
