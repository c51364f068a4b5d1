import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ShotEntry } from "@/hooks/use-shot-entry";
import { useShot, useShotNumber, useTotals } from "@/hooks/use-shots";
import { formatRuntime } from "@/lib/format/duration";
import { colors } from "@/lib/theme";

function InsertionNotice({ shotId, onStop }: { shotId: string; onStop: () => void }) {
  const { t } = useTranslation("shots");
  const label = t("entry.insertingAfter", { number: useShotNumber(shotId) });

  return (
    <Pressable
      role="button"
      aria-label={`${label}. ${t("entry.stopInserting")}`}
      onPress={onStop}
      className="min-h-11 flex-row items-center active:opacity-70"
    >
      <View className="bg-primary-tint flex-row items-center gap-1.5 rounded-full py-1 pr-2 pl-2.5">
        <Text variant="secondary" numberOfLines={1} className="font-sans-medium text-primary">
          {label}
        </Text>
        <IconX size={14} color={colors.primary} />
      </View>
    </Pressable>
  );
}

export function SavedNotice({ shotId }: { shotId: string }) {
  const { t } = useTranslation("shots");
  const number = useShotNumber(shotId);
  const { durationSec } = useTotals();
  if (!useShot(shotId)) return null;

  return (
    <>
      <IconCheck size={16} color={colors.status.shot} />
      <Text variant="secondary" numberOfLines={1} className="shrink">
        {t("entry.saved", { number })} · {t("total")}{" "}
        <Text variant="span" className="font-mono-semibold text-foreground">
          {formatRuntime(durationSec)}
        </Text>
      </Text>
    </>
  );
}

/** Shows the entry row's error or insertion position, and otherwise `children`. */
export function EntryStatus({ entry, children }: { entry: ShotEntry; children: ReactNode }) {
  function renderContent(): ReactNode {
    if (entry.error) {
      return (
        <Text role="alert" variant="secondary" className="text-destructive shrink py-1">
          {entry.error.message}
        </Text>
      );
    }
    if (entry.afterShotId)
      return <InsertionNotice shotId={entry.afterShotId} onStop={() => entry.insertAfter(null)} />;
    return children;
  }

  return (
    <View aria-live="polite" className="flex-1 flex-row items-center gap-1.5">
      {renderContent()}
    </View>
  );
}
