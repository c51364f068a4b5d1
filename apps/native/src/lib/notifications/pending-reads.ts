import { z } from "zod";

import type { ReadSelection } from "@/lib/notifications/inbox";
import { getAccountStorage, storeOptionalValue } from "@/lib/storage";
import { isDeepEqual } from "@/utils/is-equal";
import { parseJson } from "@/utils/parse-json";

const STORAGE_KEY = "pendingReads";

const selectionsSchema = z.array(
  z.union([z.object({ ids: z.array(z.string()) }), z.object({ createdUntil: z.string() })]),
);

/** Returns the account's reads that the server has not answered. They are kept across a restart. */
export function getPendingReads(): ReadSelection[] {
  return parseJson(getAccountStorage().getString(STORAGE_KEY), selectionsSchema) ?? [];
}

function getOtherPendingReads(selection: ReadSelection): ReadSelection[] {
  return getPendingReads().filter((pendingRead) => !isDeepEqual(pendingRead, selection));
}

export function addPendingRead(selection: ReadSelection): void {
  const selections = [...getOtherPendingReads(selection), selection];
  storeOptionalValue(getAccountStorage(), STORAGE_KEY, JSON.stringify(selections));
}

export function removePendingRead(selection: ReadSelection): void {
  storeOptionalValue(
    getAccountStorage(),
    STORAGE_KEY,
    JSON.stringify(getOtherPendingReads(selection)),
  );
}
