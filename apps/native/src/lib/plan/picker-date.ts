import { toWallClockDate } from "@/lib/format/date";
import { DATE_RANGE } from "@/lib/plan/fields";

type PickerMode = "date" | "time";

export type PickerOptions = {
  mode: PickerMode;
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
};

function toUtcNoon(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** The pickers run in UTC, which has every wall-clock time: a local zone skips an hour a year. */
export function getPickerOptions(mode: PickerMode, value: string | null): PickerOptions {
  if (mode === "time") {
    return { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: "UTC" };
  }
  return {
    mode,
    value: toUtcNoon(value ?? toWallClockDate(new Date())),
    timeZoneName: "UTC",
    minimumDate: toUtcNoon(DATE_RANGE.min),
    maximumDate: toUtcNoon(DATE_RANGE.max),
  };
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  return mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}
