import { keepPreviousData, queryOptions, skipToken } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { Target } from "@/lib/call-sheets/conditions";

export type Forecast = Schemas["Forecast"];
export type Place = Schemas["Place"];

const FORECAST_STALE_TIME_MS = 5 * 60_000;
const MAX_QUERY_CODE_POINTS = 100;

function getForecastQueryKey({ date, lat, lng, timeZone }: Target): unknown[] {
  return ["forecast", date, lat, lng, timeZone];
}

export function getForecastQuery(target: Target) {
  const { date, lat, lng, timeZone } = target;
  return queryOptions<Forecast>({
    queryKey: getForecastQueryKey(target),
    queryFn:
      date === null || lat === null || lng === null
        ? skipToken
        : async ({ client }) => {
            const query = { date, lat, lng, timeZone };
            const forecast = await unwrapResponse(api.GET("/forecast", { params: { query } }));
            // The sheet is about to store the looked-up time zone, which changes the query key.
            const nextKey = getForecastQueryKey({ ...target, timeZone: forecast.timeZone });
            client.setQueryData(nextKey, forecast);
            return forecast;
          },
    staleTime: ({ state }) => (state.data?.status === "failed" ? 0 : FORECAST_STALE_TIME_MS),
  });
}

export function getPlacesQuery(text: string, language: string) {
  const query = Array.from(text.trim()).slice(0, MAX_QUERY_CODE_POINTS).join("");
  return queryOptions({
    // The names follow the Accept-Language header.
    queryKey: ["places", query, language],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/places", { params: { query: { query } }, signal })),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export const timeZonesQuery = queryOptions({
  queryKey: ["time-zones"],
  queryFn: () => unwrapResponse(api.GET("/time-zones")),
  staleTime: Infinity,
});
