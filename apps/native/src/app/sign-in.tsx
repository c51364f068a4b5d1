import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppleButton } from "@/components/sign-in/apple-button";
import { EmailForm } from "@/components/sign-in/email-form";
import { SignInLayout } from "@/components/sign-in/sign-in-layout";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";

export default function SignInScreen() {
  const { t } = useTranslation("account");
  const { SignInAccessory } = useServices();

  return (
    <SignInLayout>
      <View className="gap-2.5">
        <Logo size={48} />
        <Text className="text-muted text-[16px] leading-[22px]">{t("signIn.tagline")}</Text>
      </View>
      <EmailForm />
      <AppleButton />
      <Text variant="caption" className="text-center">
        {t("signIn.footnote")}
      </Text>
      {SignInAccessory && <SignInAccessory />}
    </SignInLayout>
  );
}
