import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useErrorMessage } from "@/hooks/use-error-message";
import { NetworkError } from "@/lib/api/client";

type ErrorStateProps = { error: unknown; onRetry: () => void; title?: string; className?: string };

export function ErrorState({ error, onRetry, title, className }: ErrorStateProps) {
  const { t } = useTranslation("common");
  const message = useErrorMessage(error);

  return (
    <EmptyState
      className={className}
      icon={error instanceof NetworkError ? IconCloudOff : IconAlertTriangle}
      title={title ?? t("loadFailed")}
      message={message}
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
