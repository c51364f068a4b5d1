import IconCopy from "@tabler/icons-react-native/IconCopy";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChangeText } from "@/components/sync/change-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { toast } from "@/lib/toast";

type ChangeCardProps = {
  leading: ReactNode;
  title: string;
  location: string;
  /** What the user typed. */
  text?: string;
  errorMessage?: string;
  /** Buttons. A card with actions also offers to copy its text. */
  actions?: ReactNode;
};

export function ChangeCard({
  leading,
  title,
  location,
  text,
  errorMessage,
  actions,
}: ChangeCardProps) {
  const { t } = useTranslation("sync");

  async function copyText(): Promise<void> {
    if (text && (await setStringAsync(text))) toast.success(t("unsynced.copied"));
  }

  return (
    <Card className="mb-2.5 gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1 gap-0.5">
          <Text className="font-sans-semibold">{title}</Text>
          {location ? (
            <Text variant="secondary" numberOfLines={2}>
              {location}
            </Text>
          ) : null}
        </View>
      </View>
      {text ? <ChangeText key={text} text={text} /> : null}
      {errorMessage ? (
        <Text variant="secondary" className="text-destructive">
          {errorMessage}
        </Text>
      ) : null}
      {actions ? (
        <View className="flex-row flex-wrap justify-end gap-2">
          {text ? (
            <Button
              size="sm"
              variant="tint"
              icon={IconCopy}
              label={t("unsynced.copy")}
              onPress={copyText}
            />
          ) : null}
          {actions}
        </View>
      ) : null}
    </Card>
  );
}
