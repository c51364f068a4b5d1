import IconClock from "@tabler/icons-react-native/IconClock";
import IconX from "@tabler/icons-react-native/IconX";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { useProjectActions } from "@/hooks/use-project-actions";
import type { CrewCall } from "@/lib/api/types";
import { addMinutes } from "@/lib/plan/wall-clock";

type CrewShiftNoticeProps = { crew: CrewCall[]; minuteOffset: number; onClose: () => void };

export function CrewShiftNotice({ crew, minuteOffset, onClose }: CrewShiftNoticeProps) {
  const { t } = useTranslation("callSheets");
  const { updateRow } = useProjectActions();

  function shiftCrew(): void {
    for (const { id, callTime } of crew) {
      updateRow("crewCalls", id, { callTime: addMinutes(callTime, minuteOffset) });
    }
    onClose();
  }

  if (minuteOffset === 0) return null;
  return (
    <Notice
      icon={IconClock}
      className="py-1.5 pr-1"
      message={t(minuteOffset > 0 ? "crew.shiftLater" : "crew.shiftEarlier", {
        minutes: Math.abs(minuteOffset),
      })}
      action={
        <View className="flex-row items-center">
          <Button label={t("crew.shift")} size="sm" variant="tint" onPress={shiftCrew} />
          <IconButton icon={IconX} label={t("crew.keep")} onPress={onClose} />
        </View>
      }
    />
  );
}
