/**
 * A native text input ignores a new value if the user has typed since JavaScript last heard from
 * it. A key pressed right after Enter therefore arrives appended to the text that was just saved.
 */
export type SubmittedPrefix = {
  text: string;
  /** Length of the latest native text that still began with `text`. */
  nativeLength: number;
  expiresAt: number;
};

const PREFIX_LIFETIME_MS = 1000;
// One keystroke adds at most a surrogate pair.
const MAX_KEYSTROKE_LENGTH = 2;

export function createSubmittedPrefix(text: string, now: number): SubmittedPrefix {
  return { text, nativeLength: text.length, expiresAt: now + PREFIX_LIFETIME_MS };
}

/** Returns what was typed after the submit, and the prefix to apply to the next change. */
export function removeSubmittedPrefix(
  nativeText: string,
  prefix: SubmittedPrefix | null,
  now: number,
): { text: string; prefix: SubmittedPrefix | null } {
  if (prefix === null || now > prefix.expiresAt || !nativeText.startsWith(prefix.text)) {
    return { text: nativeText, prefix: null };
  }

  const addedLength = nativeText.length - prefix.nativeLength;
  if (addedLength < 1 || addedLength > MAX_KEYSTROKE_LENGTH)
    return { text: nativeText, prefix: null };

  return {
    text: nativeText.slice(prefix.text.length),
    prefix: { ...createSubmittedPrefix(prefix.text, now), nativeLength: nativeText.length },
  };
}
