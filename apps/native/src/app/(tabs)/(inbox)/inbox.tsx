import { useTranslation } from "react-i18next";

import { InboxList } from "@/components/notifications/inbox-list";
import { MarkAllReadButton } from "@/components/notifications/mark-all-read-button";
import { PermissionPrompt } from "@/components/notifications/permission-prompt";
import { HeaderActions } from "@/components/ui/header-actions";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-title";
import { READING_WIDTH } from "@/components/ui/scroll-screen";

export default function InboxScreen() {
  const { t } = useTranslation("common");

  return (
    <Screen edges={[]} maxWidth={READING_WIDTH}>
      <HeaderActions>
        <MarkAllReadButton />
      </HeaderActions>
      <InboxList
        header={
          <>
            <ScreenTitle title={t("navigation.inbox")} />
            <PermissionPrompt className="mt-3" />
          </>
        }
      />
    </Screen>
  );
}
