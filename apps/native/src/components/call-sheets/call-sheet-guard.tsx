import IconClipboardText from "@tabler/icons-react-native/IconClipboardText";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderActions } from "@/components/ui/header-actions";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useCallSheet } from "@/hooks/use-schedule";
import { useShootDay } from "@/hooks/use-shoot-day";

type CallSheetGuardProps = { dayId: string; children: (props: SheetProps) => ReactNode };

/** Titles the screen, and renders `children` while the day has a call sheet. */
export function CallSheetGuard({ dayId, children }: CallSheetGuardProps) {
  const { t } = useTranslation(["callSheets", "plan"]);
  const day = useShootDay(dayId);
  const sheet = useCallSheet(dayId);

  return (
    <>
      <Stack.Screen options={{ title: day ? t("title", { day: day.title }) : t("kind") }} />
      {day && sheet ? (
        children({ day, sheet })
      ) : (
        <ScrollScreen>
          <HeaderActions />
          <EmptyState icon={IconClipboardText} title={t(day ? "missing" : "plan:day.missing")} />
        </ScrollScreen>
      )}
    </>
  );
}
