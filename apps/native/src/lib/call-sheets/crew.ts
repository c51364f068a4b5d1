import type { CrewCall } from "@/lib/api/types";

export type CrewMember = Pick<CrewCall, "name" | "role" | "phone">;

/** Returns the `candidates` whose name is not in `crew`, compared without case. */
export function getMissingCrew(
  candidates: readonly CrewMember[],
  crew: readonly CrewMember[],
): CrewMember[] {
  const names = new Set(crew.map(({ name }) => name.toLowerCase()));
  return candidates
    .filter(({ name }) => !names.has(name.toLowerCase()))
    .map(({ name, role, phone }) => ({ name, role, phone }));
}

/** Returns a `tel:` URL with the dialable characters of `phone`, or null when it has no digit. */
export function getPhoneUrl(phone: string): string | null {
  const [number] = /\+?\d[\d\s().-]*/.exec(phone.normalize("NFKC")) ?? [];
  return number ? `tel:${number.replace(/[^\d+]/g, "")}` : null;
}
