import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { useTranslation } from "react-i18next";

import { DeleteAccountCard } from "@/components/account/delete-account-card";
import { DisplayNameForm } from "@/components/account/display-name-form";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { useIsOnline } from "@/hooks/use-connection";
import { useSession } from "@/hooks/use-session";
import { toast } from "@/lib/toast";

export default function AccountScreen() {
  const { t } = useTranslation(["account", "common"]);
  const isOnline = useIsOnline();
  const user = useSession()?.user;
  if (!user) return null;

  return (
    <SheetScreen title={t("title")}>
      {!isOnline && <Notice icon={IconCloudOff} message={t("offline")} />}
      <DisplayNameForm
        initialName={user.displayName}
        submitLabel={t("common:save")}
        onSaved={() => toast.success(t("name.saved"))}
      />
      <Card>
        <ListRow title={t("signIn.email")} subtitle={user.email} />
      </Card>
      <DeleteAccountCard />
    </SheetScreen>
  );
}
