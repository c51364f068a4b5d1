import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { CAN_SHARE_LINK, copyLink, shareLink } from "@/lib/link-actions";

export function ActiveLink({ url }: { url: string }) {
  const { t } = useTranslation(["share", "common"]);

  return (
    <>
      <Card className="gap-1.5 p-3.5">
        <View className="flex-row items-center gap-1.5">
          <View className="size-2 rounded-full bg-primary" />
          <Text variant="label">{t("row.on")}</Text>
        </View>
        <Text
          testID="share-link-url"
          selectable
          variant="secondary"
          className="font-mono text-foreground"
        >
          {url}
        </Text>
      </Card>
      <View className="flex-row gap-2.5">
        <Button
          className="flex-1"
          icon={IconCopy}
          label={t("copy")}
          onPress={() => copyLink(url)}
        />
        {CAN_SHARE_LINK && (
          <Button
            className="flex-1"
            variant="secondary"
            icon={IconShare2}
            label={t("common:share")}
            onPress={() => shareLink(url)}
          />
        )}
      </View>
    </>
  );
}
