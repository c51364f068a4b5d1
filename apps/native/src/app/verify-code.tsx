import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { CodeForm } from "@/components/sign-in/code-form";
import { SignInStep } from "@/components/sign-in/sign-in-step";

export default function VerifyCodeScreen() {
  const { t } = useTranslation("account");
  const { email } = useLocalSearchParams<{ email?: string }>();

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <SignInStep title={t("code.title")} message={t("code.message", { email })}>
      <CodeForm email={email} />
    </SignInStep>
  );
}
