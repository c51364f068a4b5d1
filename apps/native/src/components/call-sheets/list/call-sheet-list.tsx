import { FlashList } from "@shopify/flash-list";
import IconClipboardText from "@tabler/icons-react-native/IconClipboardText";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CallSheetCard } from "@/components/call-sheets/list/call-sheet-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-title";
import { READING_WIDTH, ScrollScreen } from "@/components/ui/scroll-screen";
import { usePlanActions } from "@/hooks/use-plan-actions";
import { usePermissions } from "@/hooks/use-project";
import { useCallSheets } from "@/hooks/use-schedule";
import { useLabelledDays } from "@/hooks/use-shoot-day";

export function CallSheetList() {
  const { t } = useTranslation(["callSheets", "common"]);
  const { canEdit } = usePermissions();
  const { addDay, createCallSheet } = usePlanActions();
  const insets = useSafeAreaInsets();
  const days = useLabelledDays();
  const sheetIds = new Set(useCallSheets().map(({ id }) => id));
  const isEmpty = sheetIds.size === 0;

  function createNextSheet(): void {
    const dayId = days.find(({ id }) => !sheetIds.has(id))?.id ?? addDay();
    if (dayId) createCallSheet(dayId);
  }

  const newSheetButton = canEdit && !isEmpty && (
    <Button
      label={t("new")}
      icon={IconPlus}
      variant="secondary"
      size="sm"
      onPress={createNextSheet}
    />
  );

  return (
    <Screen edges={[]}>
      <View className="px-4">
        <ScreenTitle title={t("common:navigation.callSheets")} accessory={newSheetButton} />
      </View>
      {isEmpty ? (
        <ScrollScreen>
          <EmptyState
            icon={IconClipboardText}
            title={t(canEdit ? "empty.title" : "empty.readOnlyTitle")}
            message={t(canEdit ? "empty.message" : "empty.readOnlyMessage")}
            action={
              canEdit && <Button label={t("create")} icon={IconPlus} onPress={createNextSheet} />
            }
          />
        </ScrollScreen>
      ) : (
        <FlashList
          data={canEdit ? days : days.filter(({ id }) => sheetIds.has(id))}
          keyExtractor={(day) => day.id}
          renderItem={({ item }) => (
            <View className="w-full self-center px-4 pt-2" style={{ maxWidth: READING_WIDTH }}>
              <CallSheetCard day={item} />
            </View>
          )}
          contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
        />
      )}
    </Screen>
  );
}
