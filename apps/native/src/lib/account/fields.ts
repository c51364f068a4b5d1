import { z } from "zod";

import { createTextSchema } from "@/lib/shots/fields";

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const SIGN_IN_CODE_LENGTH = 6;

// NFKC turns the full-width characters of a Chinese keyboard into ASCII.
export const emailSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .pipe(createTextSchema(MAX_DISPLAY_NAME_LENGTH));

/** Extracts the code from typed or pasted `text`, such as "123 456" or a whole e-mail line. */
export function parseSignInCode(text: string): string {
  const normalizedText = text.normalize("NFKC");
  const completeCode = /\b\d{6}\b/.exec(normalizedText)?.[0];
  return completeCode ?? normalizedText.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
