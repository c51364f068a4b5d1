import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { UnavailableSheet } from "@/components/plan/unavailable-sheet";
import { usePermissions } from "@/hooks/use-project";
import { useCallSheet } from "@/hooks/use-schedule";
import { useShootDay } from "@/hooks/use-shoot-day";

type EditableSheetGuardProps = { dayId: string; children: (props: SheetProps) => ReactNode };

/** Renders `children` while the day has a call sheet and the user may edit it. */
export function EditableSheetGuard({ dayId, children }: EditableSheetGuardProps) {
  const { t } = useTranslation(["callSheets", "plan"]);
  const { canEdit } = usePermissions();
  const day = useShootDay(dayId);
  const sheet = useCallSheet(dayId);

  if (!canEdit) return <UnavailableSheet reason={t("plan:editorsOnly")} />;
  if (!day || !sheet) return <UnavailableSheet reason={t("missing")} />;
  return children({ day, sheet });
}
