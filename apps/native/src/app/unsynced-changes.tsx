import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { UnsyncedList } from "@/components/sync/unsynced-list";
import { Screen } from "@/components/ui/screen";
import { READING_WIDTH } from "@/components/ui/scroll-screen";

export default function UnsyncedChangesScreen() {
  const { t } = useTranslation("sync");
  return (
    <Screen maxWidth={READING_WIDTH}>
      <Stack.Screen options={{ title: t("unsynced.title") }} />
      <UnsyncedList />
    </Screen>
  );
}
