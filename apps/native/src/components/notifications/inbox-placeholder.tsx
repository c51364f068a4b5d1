import IconAt from "@tabler/icons-react-native/IconAt";
import { useTranslation } from "react-i18next";

import { InboxSkeleton } from "@/components/notifications/inbox-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { useInbox } from "@/hooks/use-inbox";

/** What the Inbox shows while it has no rows. */
export function InboxPlaceholder() {
  const { t } = useTranslation("inbox");
  const { data, error, refetch } = useInbox();

  if (data) {
    return (
      <EmptyState
        icon={IconAt}
        title={t("empty.title")}
        message={t("empty.message")}
        className="pt-28"
      />
    );
  }
  return error ? (
    <ErrorState className="pt-28" error={error} onRetry={refetch} />
  ) : (
    <InboxSkeleton rowCount={4} />
  );
}
