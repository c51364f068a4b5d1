import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconUserPlus from "@tabler/icons-react-native/IconUserPlus";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenTitle } from "@/components/ui/screen-title";
import { useIsOnline } from "@/hooks/use-connection";
import { usePermissions, useProjectId } from "@/hooks/use-project";

export function MemberListHeader() {
  const { t } = useTranslation(["members", "common"]);
  const router = useRouter();
  const projectId = useProjectId();
  const isOnline = useIsOnline();
  const { isOwner } = usePermissions();

  return (
    <View className="gap-2 pb-2 md:pt-3">
      <ScreenTitle
        title={t("common:navigation.members")}
        accessory={
          isOwner && (
            <Button
              label={t("form.open")}
              icon={IconUserPlus}
              size="sm"
              disabled={!isOnline}
              onPress={() => router.push(`/projects/${projectId}/invite`)}
            />
          )
        }
      />
      {!isOnline && <Notice icon={IconCloudOff} message={t("offline")} />}
    </View>
  );
}
