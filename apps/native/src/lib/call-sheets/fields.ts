import { z } from "zod";

import type { CallSheet } from "@/lib/api/types";
import { createTextSchema } from "@/lib/shots/fields";

/** In Unicode code points. */
export const SHEET_TEXT_LIMITS = { placeName: 200, weatherSummary: 200, notes: 2000 } as const;
export const CREW_TEXT_LIMITS = { name: 80, role: 80, phone: 40 } as const;
export const MAX_CREW_PER_SHEET = 200;
export const TEMPERATURE_RANGE_C = { min: -90, max: 60 } as const;

export type SheetValues = Omit<CallSheet, "id" | "updatedAt" | "deletedAt" | "fieldEditedAt">;

export const EMPTY_WEATHER = {
  weatherSummary: "",
  tempMinC: null,
  tempMaxC: null,
  isWeatherManual: false,
  weatherFetchedAt: null,
  weatherKey: "",
} satisfies Partial<SheetValues>;

export const DEFAULT_SHEET_VALUES = {
  placeName: "",
  lat: null,
  lng: null,
  timeZone: "",
  generalCall: "08:00",
  ...EMPTY_WEATHER,
  sunrise: null,
  sunset: null,
  dayType: null,
  sunKey: "",
  notes: "",
} satisfies Omit<SheetValues, "shootDayId">;

export const crewCallSchema = z.object({
  name: createTextSchema(CREW_TEXT_LIMITS.name).trim().min(1),
  role: createTextSchema(CREW_TEXT_LIMITS.role).trim(),
  phone: createTextSchema(CREW_TEXT_LIMITS.phone).trim(),
  callTime: z.iso.time(),
});

export const notesSchema = createTextSchema(SHEET_TEXT_LIMITS.notes);

export const locationSchema = z.object({
  placeName: createTextSchema(SHEET_TEXT_LIMITS.placeName).trim(),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

/** Parses `-3`, `−3`, `4,5`, `18°C` and full-width digits. Blank is null; other text is NaN. */
function parseTemperature(text: string): number | null {
  const normalizedText = text.normalize("NFKC").trim().replace(/[−–]/, "-").replace(/[,。]/, ".");
  if (normalizedText === "") return null;
  return Number(/^([+-]?\d+(?:\.\d+)?)\s*°?c?$/i.exec(normalizedText)?.[1]);
}

export const temperatureInputSchema = z
  .string()
  .transform(parseTemperature)
  .pipe(z.number().min(TEMPERATURE_RANGE_C.min).max(TEMPERATURE_RANGE_C.max).nullable());

export const manualWeatherSchema = z
  .object({
    weatherSummary: createTextSchema(SHEET_TEXT_LIMITS.weatherSummary).trim(),
    tempMinC: temperatureInputSchema,
    tempMaxC: temperatureInputSchema,
  })
  .refine(({ tempMinC, tempMaxC }) => (tempMinC ?? -Infinity) <= (tempMaxC ?? Infinity), {
    path: ["tempMaxC"],
  });
