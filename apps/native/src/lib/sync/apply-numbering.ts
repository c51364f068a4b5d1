import type { Shot } from "@/lib/api/types";
import {
  formatPositionNumber,
  getInsertedNumber,
  type NumberNeighbors,
} from "@/lib/shots/numbering";
import type { MutationOf } from "@/lib/sync/mutation";
import type { RowTables } from "@/lib/sync/row-table";

export function getShotNumbers(
  shots: readonly Shot[],
  { isDeleted }: { isDeleted: boolean },
): string[] {
  return shots
    .filter((shot) => shot.number !== null && (shot.deletedAt !== null) === isDeleted)
    .map((shot) => shot.number as string);
}

/** Numbers an unnumbered shot if the project's numbers are locked. */
export function assignShotNumber(tables: RowTables, projectId: string, shotId: string): void {
  const shot = tables.shots.get(shotId);
  if (!shot || shot.number !== null || !tables.projects.get(projectId)?.numbersLockedAt) return;

  // One pass, because a replay of the queue calls this for each new shot.
  const neighbors: Record<keyof NumberNeighbors, string[]> = { before: [], after: [], deleted: [] };
  let liveNumbers = neighbors.before;
  for (const other of tables.shots.getAll()) {
    if (other === shot) liveNumbers = neighbors.after;
    else if (other.number !== null)
      (other.deletedAt === null ? liveNumbers : neighbors.deleted).push(other.number);
  }
  const number = getInsertedNumber(neighbors);
  tables.shots.set(shotId, { ...shot, number });
}

export function applyNumbering(tables: RowTables, mutation: MutationOf<"numbers">): void {
  const project = tables.projects.get(mutation.projectId);
  if (!project || (mutation.action === "lock" && project.numbersLockedAt)) return;

  const isLocked = mutation.action !== "unlock";
  const numbersLockedAt = isLocked ? new Date(mutation.editedAt).toISOString() : null;
  tables.projects.set(project.id, { ...project, numbersLockedAt });

  let index = 0;
  for (const shot of tables.shots.getAll()) {
    const number = isLocked && shot.deletedAt === null ? formatPositionNumber(index++) : null;
    if (number !== shot.number) tables.shots.set(shot.id, { ...shot, number });
  }
}
