import { FlashList } from "@shopify/flash-list";
import IconCloudCheck from "@tabler/icons-react-native/IconCloudCheck";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { DismissAllButton } from "@/components/sync/dismiss-all-button";
import { PendingCard, RejectionCard } from "@/components/sync/mutation-cards";
import { SyncNowButton } from "@/components/sync/sync-now-button";
import { UploadCard } from "@/components/sync/upload-card";
import { EmptyState } from "@/components/ui/empty-state";
import { Section } from "@/components/ui/section";
import { type UnsyncedItem, unsyncedItemsAtom } from "@/lib/sync/unsynced-items";

export function UnsyncedList() {
  const { t } = useTranslation("sync");
  const items = useAtomValue(unsyncedItemsAtom);

  if (items.length === 0) {
    return (
      <EmptyState
        icon={IconCloudCheck}
        title={t("unsynced.emptyTitle")}
        message={t("unsynced.emptyMessage")}
      />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <UnsyncedRow item={item} />}
      // A rejection is inserted at the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
    />
  );
}

function UnsyncedRow({ item }: { item: UnsyncedItem }) {
  const { t } = useTranslation("sync");
  switch (item.kind) {
    case "header":
      return (
        <Section
          className="pt-4 pb-3"
          title={t(`unsynced.${item.id}`)}
          action={item.id === "pendingSection" ? <SyncNowButton /> : <DismissAllButton />}
        />
      );
    case "rejection":
      return <RejectionCard rejection={item.rejection} />;
    case "upload":
      return <UploadCard upload={item.upload} />;
    case "mutation":
      return <PendingCard mutation={item.mutation} error={item.error} />;
  }
}
