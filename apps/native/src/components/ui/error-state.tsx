import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { getErrorMessage } from "@/lib/error-messages";

type ErrorStateProps = { error: unknown; onRetry: () => void; title?: string; className?: string };

export function ErrorState({ error, onRetry, title, className }: ErrorStateProps) {
  const { t } = useTranslation("common");
  return (
    <EmptyState
      className={className}
      icon={IconAlertTriangle}
      title={title ?? t("loadFailed")}
      message={getErrorMessage(error)}
      action={
        <Button
          label={t("retry")}
          icon={IconRefresh}
          variant="secondary"
          onPress={() => onRetry()}
        />
      }
    />
  );
}
