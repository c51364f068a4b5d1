import IconPhone from "@tabler/icons-react-native/IconPhone";
import { useTranslation } from "react-i18next";
import { Linking, Pressable, View } from "react-native";

import { WallClockPicker } from "@/components/pickers/wall-clock-picker";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import type { CrewCall } from "@/lib/api/types";
import { getPhoneUrl } from "@/lib/call-sheets/crew";
import { colors } from "@/lib/theme";
import { toast } from "@/lib/toast";

export function CrewRow({ crewCall }: { crewCall: CrewCall }) {
  const { id, callSheetId, name, role, phone, callTime } = crewCall;
  const { t } = useTranslation("callSheets");
  const { canEdit } = usePermissions();
  const { updateRow } = useProjectActions();
  const { openCrewCall } = usePlanRoutes();
  const phoneUrl = getPhoneUrl(phone);
  const time = <Text className="px-3 font-mono-semibold">{callTime}</Text>;

  return (
    <View testID="crew-row" className="flex-row items-center pr-2">
      <Pressable
        role={canEdit ? "button" : undefined}
        disabled={!canEdit}
        className="min-h-12 flex-1 justify-center py-1.5 pr-2 pl-3.5 active:opacity-70"
        onPress={() => openCrewCall(callSheetId, id)}
      >
        <Text numberOfLines={2}>{name}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {role !== "" && (
            <Text variant="caption" className="shrink">
              {role}
            </Text>
          )}
          {phone !== "" && <Text variant="caption">{phone}</Text>}
        </View>
      </Pressable>
      {phoneUrl && (
        <IconButton
          icon={IconPhone}
          variant="ghost"
          color={colors.muted}
          label={t("crew.dial", { name })}
          onPress={() => Linking.openURL(phoneUrl).catch(() => toast.error(t("crew.dialFailed")))}
        />
      )}
      {canEdit ? (
        <WallClockPicker
          mode="time"
          label={t("crew.callTimeOf", { name })}
          className="py-1"
          value={callTime}
          onChange={(pickedTime) => updateRow("crewCalls", id, { callTime: pickedTime })}
        >
          <View className="min-h-9 justify-center rounded-[10px] bg-surface-elevated">{time}</View>
        </WallClockPicker>
      ) : (
        time
      )}
    </View>
  );
}
