import type { Shot } from "@/lib/api/types";
import { MAX_TAKES } from "@/lib/shots/fields";

type TakeState = Pick<Shot, "status" | "takes">;

/** Returns `shot.takes + delta`, clamped to the range that `shot.status` allows. */
export function getTakesAfterDelta(shot: TakeState, delta: number): number {
  const minTakes = shot.status === "shot" ? 1 : 0;
  return Math.min(Math.max(shot.takes + delta, minTakes), MAX_TAKES);
}

/** Derives draft or ready from `content`, and counts the first take of a completed shot. */
export function applyStatusRules<T extends TakeState & Pick<Shot, "content">>(shot: T): T {
  if (shot.status === "dropped") return shot;
  if (shot.status === "shot") return { ...shot, takes: getTakesAfterDelta(shot, 0) };
  return { ...shot, status: shot.content.trim() === "" ? "draft" : "ready" };
}
