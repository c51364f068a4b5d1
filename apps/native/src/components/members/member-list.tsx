import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MemberListFooter } from "@/components/members/member-list-footer";
import { MemberListHeader } from "@/components/members/member-list-header";
import { MemberRow } from "@/components/members/member-row";
import { SentInviteCard } from "@/components/members/sent-invite-card";
import { Screen } from "@/components/ui/screen";
import { READING_WIDTH } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { useMembers } from "@/hooks/use-members";
import { usePermissions, useProjectId } from "@/hooks/use-project";
import type { Membership } from "@/lib/api/types";
import { getSentInvitesQuery, type Invite } from "@/lib/members/invites";

export function MemberList() {
  const { t } = useTranslation("members");
  const insets = useSafeAreaInsets();
  const { isOwner } = usePermissions();
  const members = useMembers();
  const invitesQuery = useQuery({ ...getSentInvitesQuery(useProjectId()), enabled: isOwner });
  const invites = invitesQuery.data ?? [];

  // Keys reset a recycled row's pending request state.
  function renderItem({ item, index }: { item: Membership | Invite; index: number }) {
    if ("userId" in item) {
      const isLast = index === members.length - 1;
      return <MemberRow key={item.id} member={item} isFirst={index === 0} isLast={isLast} />;
    }
    const card = <SentInviteCard key={item.id} invite={item} />;
    if (index > members.length) return card;
    return (
      <Section title={t("sent.title", { count: invites.length })} className="gap-0 pt-5">
        {card}
      </Section>
    );
  }

  return (
    <Screen edges={[]} maxWidth={READING_WIDTH}>
      <FlashList
        data={[...members, ...invites]}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ("userId" in item ? "member" : "invite")}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 24 }}
        ListHeaderComponent={<MemberListHeader />}
        ListFooterComponent={
          <MemberListFooter
            isOwnerAlone={members.length === 1 && invitesQuery.data?.length === 0}
            onRetryInvites={invitesQuery.isLoadingError ? invitesQuery.refetch : undefined}
          />
        }
      />
    </Screen>
  );
}
