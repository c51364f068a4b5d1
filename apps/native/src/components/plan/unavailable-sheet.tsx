import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderActions } from "@/components/ui/header-actions";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { useGoBack } from "@/hooks/use-go-back";

type UnavailableProps = { reason: string };

function UnavailableState({ reason }: UnavailableProps) {
  const { t } = useTranslation("common");
  const goBack = useGoBack();

  return (
    <EmptyState
      icon={IconInfoCircle}
      title={reason}
      action={<Button label={t("back")} variant="secondary" onPress={goBack} />}
    />
  );
}

/** Replaces an editor whose row is deleted, or that the user's role cannot use. */
export function UnavailableSheet({ reason }: UnavailableProps) {
  return (
    <SheetScreen title={reason} headerLeft={<View />}>
      <UnavailableState reason={reason} />
    </SheetScreen>
  );
}

/** The same for a pushed screen. It also removes the editor's header buttons. */
export function UnavailableScreen({ reason }: UnavailableProps) {
  return (
    <ScrollScreen>
      <HeaderActions />
      <UnavailableState reason={reason} />
    </ScrollScreen>
  );
}
