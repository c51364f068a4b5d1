import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { UnavailableScreen, UnavailableSheet } from "@/components/plan/unavailable-sheet";
import { usePermissions } from "@/hooks/use-project";
import { useCallSheet } from "@/hooks/use-schedule";
import { useShootDay } from "@/hooks/use-shoot-day";

type EditableSheetGuardProps = {
  dayId: string;
  /** True for a pushed route. The default is a route that is presented as a sheet. */
  isPushed?: boolean;
  children: (props: SheetProps) => ReactNode;
};

/** Renders `children` while the day has a call sheet and the user may edit it. */
export function EditableSheetGuard({ dayId, isPushed = false, children }: EditableSheetGuardProps) {
  const { t } = useTranslation(["callSheets", "plan"]);
  const { canEdit } = usePermissions();
  const day = useShootDay(dayId);
  const sheet = useCallSheet(dayId);
  const Fallback = isPushed ? UnavailableScreen : UnavailableSheet;

  if (!canEdit) return <Fallback reason={t("plan:editorsOnly")} />;
  if (!day || !sheet) return <Fallback reason={t("missing")} />;
  return children({ day, sheet });
}
