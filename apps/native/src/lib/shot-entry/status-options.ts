import type { Shot, ShotStatus } from "@/lib/api/types";
import { applyStatusRules } from "@/lib/shots/status";

/** Draft and ready are derived from the content, so a shot can take only one of them. */
export function canSetStatus(shot: Shot, status: ShotStatus): boolean {
  return applyStatusRules({ ...shot, status }).status === status;
}
