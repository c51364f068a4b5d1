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

/** An action keeps its identity when the count changes, so a take renders no button. */
export function useTakeActions(shot: Shot | undefined): TakeActions {
  const { addTakes, updateShot } = useProjectActions();
  if (!shot) return {};
  const { id, status, takes } = shot;

  const addTake = () => {
    addTakes(id, 1);
    haptics.medium();
  };
  const removeTake = () => {
    addTakes(id, -1);
    haptics.light();
  };
  const toggleShot = () => {
    updateShot(id, { status: status === "shot" ? "ready" : "shot" });
    if (status === "shot") haptics.light();
    else haptics.success();
  };

  return {
    addTake: getTakesAfterDelta(shot, 1) === takes ? undefined : addTake,
    removeTake: getTakesAfterDelta(shot, -1) === takes ? undefined : removeTake,
    toggleShot,
  };
}
