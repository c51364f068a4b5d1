import type { LabelledDay } from "@/hooks/use-shoot-day";
import type { CallSheet } from "@/lib/api/types";

export type SheetProps = { day: LabelledDay; sheet: CallSheet };
