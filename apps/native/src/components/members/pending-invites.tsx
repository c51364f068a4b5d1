import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ReceivedInviteCard } from "@/components/members/received-invite-card";
import { Section } from "@/components/ui/section";
import { receivedInvitesQuery } from "@/lib/members/invites";

/** The invites that the signed-in account has not answered, for the top of Projects. */
export function PendingInvites() {
  const { t } = useTranslation("members");
  const { data: invites } = useQuery(receivedInvitesQuery);

  if (!invites?.length) return null;
  return (
    <Section title={t("received.title", { count: invites.length })} className="pb-4">
      {invites.map((invite) => (
        <ReceivedInviteCard key={invite.token} invite={invite} />
      ))}
    </Section>
  );
}
