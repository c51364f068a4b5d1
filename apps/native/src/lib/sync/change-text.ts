import type { Mutation } from "@/lib/sync/mutation";

// The fields that a user types. The others are picked, and are quick to pick again.
const TEXT_FIELDS = [
  "title",
  "number",
  "name",
  "label",
  "content",
  "dialogue",
  "body",
  "locationNote",
  "placeName",
  "weatherSummary",
  "role",
  "phone",
  "notes",
];

/** Returns the latest typed text of each field in `mutations`, one field a line. */
export function getChangeText(mutations: readonly Mutation[]): string {
  const values = Object.assign(
    {},
    ...mutations.map((mutation) => ("values" in mutation ? mutation.values : {})),
  );
  return TEXT_FIELDS.map((field) => values[field])
    .filter(Boolean)
    .join("\n");
}
