import { useTranslation } from "react-i18next";

import { CrewCallForm } from "@/components/call-sheets/crew/crew-call-form";
import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { UnavailableSheet } from "@/components/plan/unavailable-sheet";
import { useCrewCalls } from "@/hooks/use-schedule";
import { MAX_CREW_PER_SHEET } from "@/lib/call-sheets/fields";
import { NEW_ROW_ID } from "@/lib/plan/fields";

export function CrewCallSheet({ sheet, crewCallId }: SheetProps & { crewCallId: string }) {
  const { t } = useTranslation("callSheets");
  const crew = useCrewCalls(sheet.id);
  const crewCall = crew.find(({ id }) => id === crewCallId);

  if (crewCall) return <CrewCallForm sheet={sheet} crewCall={crewCall} />;
  if (crewCallId !== NEW_ROW_ID) return <UnavailableSheet reason={t("crew.missing")} />;
  if (crew.length < MAX_CREW_PER_SHEET) return <CrewCallForm sheet={sheet} />;
  return <UnavailableSheet reason={t("crew.limitReached", { max: MAX_CREW_PER_SHEET })} />;
}
