import type { TFunction } from "i18next";

import type { Operation } from "@/lib/sync/mutation";

export function getChangeTitle(operation: Operation, t: TFunction<"sync">): string {
  if (operation.kind === "numbers") return t(`change.${operation.action}`);
  if (operation.kind === "takes")
    return t(operation.delta > 0 ? "change.addTake" : "change.removeTake");
  return t(`change.${operation.kind}`, { item: t(`item.${operation.table}`) });
}
