import type { ShootDay } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

/** Returns the day's own label, or "Day 2" for `dayIndex` 1 when it has none. */
export function getDayLabel(
  day: Pick<ShootDay, "label">,
  dayIndex: number,
  language: string,
): string {
  return day.label || i18n.getFixedT(language, "plan")("day.title", { number: dayIndex + 1 });
}
