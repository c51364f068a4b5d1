import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import IconBellRinging from "@tabler/icons-react-native/IconBellRinging";
import IconX from "@tabler/icons-react-native/IconX";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMMKVString } from "react-native-mmkv";

import { PermissionButton } from "@/components/notifications/permission-button";
import { Card } from "@/components/ui/card";
import { IconButton, IconCircle } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { usePushPermission } from "@/hooks/use-push-permission";
import { deviceStorage } from "@/lib/storage";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

/** Explains pushes before the system asks, and explains a refusal. Each state can be dismissed. */
export function PermissionPrompt({ className }: { className?: string }) {
  const { t } = useTranslation(["inbox", "common"]);
  const { permission } = usePushPermission();
  const [dismissedState, setDismissedState] = useMMKVString("push-prompt-dismissed", deviceStorage);

  if (permission !== "undetermined" && permission !== "denied") return null;
  if (permission === dismissedState) return null;
  return (
    <Card
      testID="permission-prompt"
      className={cn("flex-row items-start gap-3 p-3 pr-0", className)}
    >
      <IconCircle icon={permission === "denied" ? IconBellOff : IconBellRinging} variant="tint" />
      <View className="flex-1 items-start gap-2.5">
        <View className="w-full gap-0.5">
          <Text className="font-sans-semibold">{t(`push.title.${permission}`)}</Text>
          <Text variant="secondary">{t(`push.message.${permission}`)}</Text>
        </View>
        <PermissionButton />
      </View>
      <IconButton
        icon={IconX}
        label={t("common:close")}
        variant="ghost"
        color={colors.muted}
        className="-mt-3"
        onPress={() => setDismissedState(permission)}
      />
    </Card>
  );
}
