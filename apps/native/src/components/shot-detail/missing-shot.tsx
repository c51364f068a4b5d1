import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { MissingShotState } from "@/components/comments/missing-shot-state";
import { HeaderActions } from "@/components/ui/header-actions";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useHasRefreshed } from "@/hooks/use-has-refreshed";
import { colors } from "@/lib/theme";

export function MissingShot() {
  const { t } = useTranslation("common");
  const hasRefreshed = useHasRefreshed();

  return (
    <ScrollScreen className="justify-center">
      {/* Removes the menu of a shot that was deleted while it was open. */}
      <HeaderActions />
      {hasRefreshed ? (
        <MissingShotState />
      ) : (
        <ActivityIndicator aria-label={t("loading")} color={colors.muted} />
      )}
    </ScrollScreen>
  );
}
