import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { reportError } from "@/lib/crash-reports";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation("common");
  useEffect(() => reportError(error), [error]);

  return (
    <Screen edges={["top", "bottom"]}>
      <EmptyState
        icon={IconAlertTriangle}
        title={t("crash.title")}
        message={t("crash.message")}
        action={<Button label={t("retry")} onPress={() => void retry()} />}
      />
    </Screen>
  );
}
