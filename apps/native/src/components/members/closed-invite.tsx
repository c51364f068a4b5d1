import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconHourglassEmpty from "@tabler/icons-react-native/IconHourglassEmpty";
import IconLinkOff from "@tabler/icons-react-native/IconLinkOff";
import IconMailOff from "@tabler/icons-react-native/IconMailOff";
import IconMailOpened from "@tabler/icons-react-native/IconMailOpened";
import IconUserQuestion from "@tabler/icons-react-native/IconUserQuestion";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useInviteNavigation } from "@/hooks/use-invite-navigation";
import { useSession } from "@/hooks/use-session";
import type { InvitePreview } from "@/lib/members/invites";

const ICONS = {
  expired: IconHourglassEmpty,
  revoked: IconMailOff,
  accepted: IconMailOpened,
  joined: IconCircleCheck,
  wrongAccount: IconUserQuestion,
  unknown: IconLinkOff,
};

type ClosedInviteProps = { token: string; state: keyof typeof ICONS; preview?: InvitePreview };

/** An invite that this visitor cannot accept, with the reason and the next step. */
export function ClosedInvite({ token, state, preview }: ClosedInviteProps) {
  const { t } = useTranslation("members");
  const session = useSession();
  const { openProject, openSignIn, openHome, switchAccount } = useInviteNavigation(token);

  function getAction(): ButtonProps {
    const projectId = preview?.joinedProjectId;
    if (projectId) return { label: t("link.openProject"), onPress: () => openProject(projectId) };
    if (state === "wrongAccount") return { label: t("link.switchAccount"), onPress: switchAccount };
    if (state === "accepted" && !session)
      return { label: t("link.goToSignIn"), onPress: openSignIn };
    const label = t(session ? "link.goToProjects" : "link.goToSignIn");
    return { label, variant: "secondary", onPress: openHome };
  }

  return (
    <EmptyState
      icon={ICONS[state]}
      title={t(`link.${state}.title`)}
      message={t(`link.${state}.message`, {
        email: preview?.maskedEmail,
        currentEmail: session?.user.email,
      })}
      action={<Button {...getAction()} />}
      className="pb-20"
    />
  );
}
