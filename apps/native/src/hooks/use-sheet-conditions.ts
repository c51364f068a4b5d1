import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useIsOnline } from "@/hooks/use-connection";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useToday } from "@/hooks/use-today";
import type { CallSheet } from "@/lib/api/types";
import { getCurrentSunTimes, getCurrentWeather } from "@/lib/call-sheets/conditions";
import { getForecastChanges } from "@/lib/call-sheets/forecast-changes";
import { getForecastQuery } from "@/lib/call-sheets/queries";
import { type Conditions, getWeatherStatus } from "@/lib/call-sheets/weather-status";

export type SheetConditions = Conditions & { isFetching: boolean; retry: () => void };

/**
 * Fetches the forecast for the sheet's date and location. Every role sees the result; an editor's
 * device also stores it in the sheet, where the crew can read it offline.
 */
export function useSheetConditions(storedSheet: CallSheet, date: string | null): SheetConditions {
  const { canEdit } = usePermissions();
  const { updateRow } = useProjectActions();
  const isOnline = useIsOnline();
  const today = useToday();
  const query = useQuery({ ...getForecastQuery({ ...storedSheet, date }), enabled: isOnline });
  const forecast = query.data;
  const changes = forecast ? getForecastChanges({ sheet: storedSheet, date, forecast }) : {};
  const sheet = { ...storedSheet, ...changes };

  const storeChanges = useEffectEvent(() => {
    if (canEdit) updateRow("callSheets", sheet.id, changes);
  });
  // `changes` is no dependency, or a write that the server rejects would repeat forever.
  useEffect(() => storeChanges(), [forecast, sheet.isWeatherManual]);

  return {
    weather: getCurrentWeather(sheet, date),
    sunTimes: getCurrentSunTimes(sheet, date),
    timeZone: sheet.timeZone,
    status: getWeatherStatus({
      sheet,
      date,
      today,
      forecast,
      isOnline,
      hasRequestFailed: query.isError,
    }),
    isFetching: query.isFetching,
    retry: () => void query.refetch(),
  };
}
