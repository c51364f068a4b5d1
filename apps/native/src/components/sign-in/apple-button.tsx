import IconBrandAppleFilled from "@tabler/icons-react-native/IconBrandAppleFilled";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { signInWithApple } from "@/lib/account/apple-sign-in";
import { api, unwrapResponse } from "@/lib/api/client";

/** Renders nothing unless the server has an Apple client id. */
export function AppleButton() {
  const { t } = useTranslation("account");
  const signIn = useMutation({ mutationFn: signInWithApple });
  const clientId = useQuery({
    queryKey: ["apple-config"],
    queryFn: () => unwrapResponse(api.GET("/auth/apple")),
  }).data?.clientId;
  if (!clientId) return null;

  return (
    <View className="-mt-2 gap-3">
      <View className="flex-row items-center gap-3">
        <Divider className="flex-1" />
        <Text variant="secondary">{t("signIn.or")}</Text>
        <Divider className="flex-1" />
      </View>
      <Button
        label={t("signIn.apple")}
        icon={IconBrandAppleFilled}
        className="bg-white"
        loading={signIn.isPending}
        onPress={() => signIn.mutate(clientId)}
      />
      {signIn.isError && <Notice variant="error" message={t("signIn.appleFailed")} />}
    </View>
  );
}
