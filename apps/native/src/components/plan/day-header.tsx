import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { EmptySlot, ReadOnlyEmptySlot } from "@/components/plan/empty-slot";
import { GroupTitle } from "@/components/plan/group-title";
import { Text } from "@/components/ui/text";
import { useFormatDayDate } from "@/hooks/use-format-day-date";
import { usePlanActions } from "@/hooks/use-plan-actions";
import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { usePermissions } from "@/hooks/use-project";
import { useCallSheet } from "@/hooks/use-schedule";
import type { ShootDay } from "@/lib/api/types";
import { getDayLabel } from "@/lib/plan/day-label";
import { colors } from "@/lib/theme";

const LINK_CLASS_NAME = "min-h-11 flex-row items-center gap-1.5 active:opacity-70";

function CallSheetLink({ dayId, dayLabel }: { dayId: string; dayLabel: string }) {
  const { t } = useTranslation(["callSheets", "plan"]);
  const sheet = useCallSheet(dayId);
  const { canEdit } = usePermissions();
  const { createCallSheet } = usePlanActions();
  const { openDayRoute } = usePlanRoutes();

  if (sheet) {
    return (
      <Pressable
        role="button"
        aria-label={`${t("title", { day: dayLabel })}, ${sheet.generalCall}`}
        className={LINK_CLASS_NAME}
        onPress={() => openDayRoute("call-sheet", dayId)}
      >
        <Text variant="secondary">{t("plan:call")}</Text>
        <Text variant="secondary" className="font-mono-semibold text-foreground">
          {sheet.generalCall}
        </Text>
        <IconChevronRight size={16} color={colors.muted} />
      </Pressable>
    );
  }
  if (!canEdit) return null;
  return (
    <Pressable
      role="button"
      aria-label={t("createForDay", { day: dayLabel })}
      className={LINK_CLASS_NAME}
      onPress={() => createCallSheet(dayId)}
    >
      <Text variant="secondary" className="font-sans-semibold text-primary">
        {t("create")}
      </Text>
    </Pressable>
  );
}

type DayHeaderProps = { day: ShootDay; dayIndex: number; sceneCount: number };

export function DayHeader({ day, dayIndex, sceneCount }: DayHeaderProps) {
  const { t, i18n } = useTranslation("plan");
  const { canEdit } = usePermissions();
  const { openDayRoute } = usePlanRoutes();
  const formatDayDate = useFormatDayDate();
  const label = getDayLabel(day, dayIndex, i18n.language);

  return (
    <View className="px-4 pt-2">
      <View className="flex-row items-center gap-3 px-0.5">
        <GroupTitle
          title={label}
          detail={formatDayDate(day.date)}
          onPress={canEdit ? () => openDayRoute("days", day.id) : undefined}
        />
        <CallSheetLink dayId={day.id} dayLabel={label} />
      </View>
      {sceneCount === 0 &&
        (canEdit ? (
          <EmptySlot
            icon={IconPlus}
            label={t("chooseScenes")}
            onPress={() => openDayRoute("day-scenes", day.id)}
          />
        ) : (
          <ReadOnlyEmptySlot message={t("noScenesOnDay")} />
        ))}
    </View>
  );
}
