import { useState } from "react";
import { useTranslation } from "react-i18next";

import { InviteForm } from "@/components/members/invite-form";
import { InviteSent } from "@/components/members/invite-sent";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { usePermissions } from "@/hooks/use-project";
import type { Invite } from "@/lib/members/invites";

export function InviteSheet() {
  const { t } = useTranslation("members");
  const { isOwner } = usePermissions();
  const [sentInvite, setSentInvite] = useState<Invite | null>(null);

  if (!isOwner) {
    return (
      <SheetScreen title={t("form.title")}>
        <Notice message={t("form.ownerOnly")} />
      </SheetScreen>
    );
  }
  if (sentInvite) {
    return <InviteSent invite={sentInvite} onInviteAnother={() => setSentInvite(null)} />;
  }
  return <InviteForm onSent={setSentInvite} />;
}
