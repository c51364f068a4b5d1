import { useTranslation } from "react-i18next";

import { LanguageSection } from "@/components/account/language-section";
import { ProfileCard } from "@/components/account/profile-card";
import { SignOutCard } from "@/components/account/sign-out-card";
import { SubscriptionSection } from "@/components/billing/subscription-section";
import { NotificationsSection } from "@/components/notifications/notifications-section";
import { ScreenTitle } from "@/components/ui/screen-title";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";

export default function MeScreen() {
  const { t } = useTranslation("common");
  const { MeAccessory } = useServices();
  const user = useSession()?.user;
  if (!user) return null;

  return (
    <ScrollScreen className="pt-0">
      <ScreenTitle title={t("navigation.me")} className="-mb-3" />
      <ProfileCard user={user} />
      <SubscriptionSection />
      <LanguageSection user={user} />
      <NotificationsSection />
      <SignOutCard />
      {MeAccessory && <MeAccessory />}
    </ScrollScreen>
  );
}
