import IconEye from "@tabler/icons-react-native/IconEye";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShareLinkControls } from "@/components/share/share-link-controls";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { Text } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import { colors } from "@/lib/theme";

const VISIBILITY_NOTES = [
  { key: "included", Icon: IconEye },
  { key: "excluded", Icon: IconEyeOff },
] as const;

export function ShareLinkSheet() {
  const { t } = useTranslation(["share", "common"]);
  const { canEdit } = usePermissions();

  return (
    <SheetScreen title={t("common:navigation.shareLink")}>
      <View className="gap-3">
        <Text>{t("description")}</Text>
        {VISIBILITY_NOTES.map(({ key, Icon }) => (
          <View key={key} className="flex-row gap-2.5">
            <Icon size={18} color={colors.muted} />
            <Text variant="secondary" className="flex-1">
              {t(key)}
            </Text>
          </View>
        ))}
      </View>
      {canEdit ? <ShareLinkControls /> : <Notice message={t("forbidden")} />}
    </SheetScreen>
  );
}
