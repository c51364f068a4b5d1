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

function startsWithDigit(number: string): boolean {
  return number[0] >= "0" && number[0] <= "9";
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
  const numbers = before.concat(after, deleted);
  if (after.length === 0) {
    let maxInteger = 0;
    for (const number of numbers) {
      if (startsWithDigit(number)) maxInteger = Math.max(maxInteger, parseInt(number, 10));
    }
    return formatInteger(maxInteger + 1);
  }

  const base = formatInteger(parseInt(before.findLast(startsWithDigit) ?? "0", 10));
  const usedNumbers = new Set(
    numbers.filter((number) => number.startsWith(base)).map((number) => number.toUpperCase()),
  );
  let suffixIndex = 0;
  while (usedNumbers.has(base + formatSuffix(suffixIndex))) suffixIndex += 1;
  return base + formatSuffix(suffixIndex);
}
