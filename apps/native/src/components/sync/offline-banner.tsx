import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconCloudUpload from "@tabler/icons-react-native/IconCloudUpload";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-session";
import { syncStatusAtom } from "@/lib/sync/sync-status";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

const ICONS = { offline: IconCloudOff, failed: IconAlertCircle, syncing: IconCloudUpload };

/** Shows that the app is offline, slow to sync or has rejected edits, and opens Unsynced changes. */
export function OfflineBanner({ className }: { className?: string }) {
  const { t } = useTranslation("sync");
  const status = useAtomValue(syncStatusAtom);
  const isSignedIn = useSession() !== null;
  if (!status) return null;

  const { kind, count } = status;
  const Icon = ICONS[kind];
  const label = t(`banner.${isSignedIn ? kind : "signedOut"}`);
  return (
    <View className={cn("px-4 py-1.5", className)}>
      <PressableScale
        aria-label={count > 0 ? `${label}, ${t("banner.changeCount", { count })}` : label}
        accessibilityHint={isSignedIn ? t("banner.hint") : undefined}
        disabled={!isSignedIn}
        aria-live="polite"
        hitSlop={6}
        onPress={() => router.navigate("/unsynced-changes")}
        className="bg-selected min-h-8 flex-row items-center justify-center gap-2 rounded-[10px] px-3 py-1"
      >
        <Icon size={16} color={kind === "failed" ? colors.destructive : colors.foreground} />
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.5}
          className="font-sans-semibold text-foreground shrink"
        >
          {label}
        </Text>
        {count > 0 && (
          <View className="bg-background min-w-5 items-center rounded-full px-1.5 py-0.5">
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.5}
              className="font-mono-semibold text-foreground"
            >
              {count}
            </Text>
          </View>
        )}
      </PressableScale>
    </View>
  );
}
