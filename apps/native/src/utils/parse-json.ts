import type { z } from "zod";

/** Returns undefined when `json` is missing, malformed or does not match `schema`. */
export function parseJson<T>(json: string | null | undefined, schema: z.ZodType<T>): T | undefined {
  if (json == null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
