import IconLock from "@tabler/icons-react-native/IconLock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useNumberLockPrompt } from "@/hooks/use-number-lock-offer";

/** Floats over the frame instead of opening a dialog, so takes can be counted without answering. */
export function NumberLockPrompt() {
  const { t } = useTranslation("shots");
  const { isOffered, accept, dismiss } = useNumberLockPrompt("on-set");

  if (!isOffered) return null;
  return (
    <View className="absolute inset-x-4 top-7 items-center" style={{ pointerEvents: "box-none" }}>
      <Card className="w-full max-w-100 gap-1 bg-surface-elevated p-3.5 shadow-xl shadow-black/50">
        <Text className="font-sans-semibold">{t("numbers.offerTitle")}</Text>
        <Text variant="secondary">{t("numbers.offerMessage")}</Text>
        <View className="mt-1.5 flex-row justify-end gap-4">
          <Button size="sm" variant="ghost" label={t("numbers.notNow")} onPress={dismiss} />
          <Button size="sm" icon={IconLock} label={t("numbers.lock")} onPress={accept} />
        </View>
      </Card>
    </View>
  );
}
