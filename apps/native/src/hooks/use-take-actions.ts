import { useProjectActions } from "@/hooks/use-project-actions";
import type { Shot } from "@/lib/api/types";
import { getTakesAfterDelta } from "@/lib/shots/status";
import { haptics } from "@/utils/haptics";

/** An action is undefined when it would change nothing. */
export interface TakeActions {
  addTake?: () => void;
  removeTake?: () => void;
  toggleShot?: () => void;
}

export function useTakeActions(shot: Shot | undefined): TakeActions {
  const { addTakes, updateShot } = useProjectActions();
  if (!shot) return {};

  const createTakeAction = (delta: number, playHaptic: () => void) => {
    if (getTakesAfterDelta(shot, delta) === shot.takes) return undefined;
    return () => {
      addTakes(shot.id, delta);
      playHaptic();
    };
  };

  return {
    addTake: createTakeAction(1, haptics.medium),
    removeTake: createTakeAction(-1, haptics.light),
    toggleShot: () => {
      const isCompleted = shot.status === "shot";
      updateShot(shot.id, { status: isCompleted ? "ready" : "shot" });
      if (isCompleted) haptics.light();
      else haptics.success();
    },
  };
}
