import { FlashList } from "@shopify/flash-list";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { SheetProps } from "@/components/call-sheets/sheet-props";
import { ErrorState } from "@/components/ui/error-state";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { TextField } from "@/components/ui/text-field";
import { useIsOnline } from "@/hooks/use-connection";
import { useGoBack } from "@/hooks/use-go-back";
import { useProjectActions } from "@/hooks/use-project-actions";
import { formatTimeZone } from "@/lib/call-sheets/format";
import { timeZonesQuery } from "@/lib/call-sheets/queries";
import { colors } from "@/lib/theme";

export function TimeZonePicker({ sheet }: SheetProps) {
  const { t } = useTranslation(["callSheets", "common"]);
  const { updateRow } = useProjectActions();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState("");
  const { data, error, refetch } = useQuery({ ...timeZonesQuery, enabled: isOnline });
  const searchKey = searchText.trim().toLowerCase();
  const matches = (data?.timeZones ?? []).filter((name) =>
    formatTimeZone(name).toLowerCase().includes(searchKey),
  );
  // Before a search, the list starts with the lookup, stored as "", and the current zone.
  const otherMatches = matches.filter((name) => name !== sheet.timeZone);
  const timeZones =
    searchKey || !data ? matches : [...new Set(["", sheet.timeZone]), ...otherMatches];

  function renderEmptyList() {
    if (data) return <Notice className="mx-4" message={t("timeZone.noResults")} />;
    if (!isOnline) return <Notice className="mx-4" message={t("timeZone.offline")} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <ActivityIndicator aria-label={t("common:loading")} color={colors.muted} />;
  }

  return (
    <SheetScreen title={t("timeZone.title")} scrollable={false} className="gap-2">
      <TextField
        label={t("timeZone.search")}
        icon={IconSearch}
        className="px-4"
        autoCapitalize="none"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        data={timeZones}
        keyExtractor={(timeZone) => timeZone || "automatic"}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item: timeZone }) => (
          <ListRow
            title={formatTimeZone(timeZone) || t("timeZone.automatic")}
            className="px-4"
            selected={timeZone === sheet.timeZone}
            onPress={() => updateRow("callSheets", sheet.id, { timeZone }) && goBack()}
          />
        )}
      />
    </SheetScreen>
  );
}
