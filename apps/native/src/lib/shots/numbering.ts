import type { Project, Shot } from "@/lib/api/types";

// I and O are omitted because they read as 1 and 0 on a slate.
const SUFFIX_LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ";

function formatInteger(value: number): string {
  return String(value).padStart(2, "0");
}

/** Maps 0 to "A", 23 to "Z" and 24 to "AA". */
function formatSuffix(index: number): string {
  const quotient = Math.floor(index / SUFFIX_LETTERS.length);
  const prefix = quotient > 0 ? formatSuffix(quotient - 1) : "";
  return prefix + SUFFIX_LETTERS.charAt(index % SUFFIX_LETTERS.length);
}

function parseLeadingIntegers(numbers: readonly string[]): number[] {
  return numbers.filter((number) => /^\d/.test(number)).map((number) => parseInt(number, 10));
}

/** Returns the number of the shot at the zero-based `index` in story order. */
export function formatPositionNumber(index: number): string {
  return formatInteger(index + 1);
}

/** Returns the stored number while the project's numbers are locked, and the position otherwise. */
export function getDisplayNumber(
  project: Pick<Project, "numbersLockedAt">,
  shot: Pick<Shot, "number">,
  index: number,
): string {
  return (project.numbersLockedAt && shot.number) || formatPositionNumber(index);
}

export type NumberNeighbors = {
  /** Numbers of the shots before the new one, in story order. */
  before: readonly string[];
  /** Numbers of the shots after the new one. */
  after: readonly string[];
  /** Numbers of deleted shots, which stay reserved because Undo restores them. */
  deleted: readonly string[];
};

/** Returns the number of a shot that is added while the project's numbers are locked. */
export function getInsertedNumber({ before, after, deleted }: NumberNeighbors): string {
  const numbers = [...before, ...after, ...deleted];
  if (after.length === 0) {
    return formatInteger(parseLeadingIntegers(numbers).reduce((a, b) => Math.max(a, b), 0) + 1);
  }

  const base = formatInteger(parseLeadingIntegers(before).at(-1) ?? 0);
  const usedNumbers = new Set(numbers.map((number) => number.toUpperCase()));
  let suffixIndex = 0;
  while (usedNumbers.has(base + formatSuffix(suffixIndex))) suffixIndex += 1;
  return base + formatSuffix(suffixIndex);
}
