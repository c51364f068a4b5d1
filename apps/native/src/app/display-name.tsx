import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DisplayNameForm } from "@/components/account/display-name-form";
import { SignInStep } from "@/components/sign-in/sign-in-step";
import { Button } from "@/components/ui/button";
import { LogoMark } from "@/components/ui/logo";
import { signOut } from "@/lib/session";

export default function DisplayNameScreen() {
  const { t } = useTranslation(["account", "common"]);

  return (
    <SignInStep
      title={t("name.title")}
      message={t("name.message")}
      illustration={<LogoMark size={48} />}
      edges={["top", "bottom"]}
    >
      <View className="gap-3">
        <DisplayNameForm initialName="" submitLabel={t("common:continue")} />
        <Button label={t("name.switchAccount")} variant="ghost" onPress={() => void signOut()} />
      </View>
    </SignInStep>
  );
}
