import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";

import { NextShotHint } from "@/components/on-set/next-shot-hint";
import { ShortcutLegend } from "@/components/on-set/shortcut-legend";
import { ShotDetails } from "@/components/on-set/shot-details";
import { TakeControls } from "@/components/on-set/take-controls";
import { Viewfinder } from "@/components/on-set/viewfinder";
import { EmptyState } from "@/components/ui/empty-state";
import { useShotStatus } from "@/hooks/use-shots";
import { type PageLayout, SIDE_PANEL_WIDTH } from "@/lib/on-set/page-layout";
import { cn } from "@/utils/cn";

const SIDE_PANEL_MIN_HEIGHT = 540;

interface ShotPageProps {
  shotId: string;
  nextShotId: string | undefined;
  layout: PageLayout;
  isDragged: () => boolean;
  onShowShot: (shotId: string) => void;
}

export function ShotPage({ shotId, nextShotId, layout, isDragged, onShowShot }: ShotPageProps) {
  const { t } = useTranslation("onSet");
  const status = useShotStatus(shotId);
  const isCompleted = status === "shot";
  const { kind, isCompact } = layout;

  const hint = (
    <NextShotHint
      nextShotId={nextShotId}
      isCurrentDone={!status || isCompleted || status === "dropped"}
      onPress={onShowShot}
    />
  );

  if (!status) {
    return (
      <View className="w-full max-w-130 flex-1 self-center px-4 pb-4">
        <EmptyState icon={IconTrash} title={t("deleted.title")} message={t("deleted.message")} />
        {hint}
      </View>
    );
  }

  const viewfinder = <Viewfinder shotId={shotId} layout={layout} isCompleted={isCompleted} />;
  const details = <ShotDetails shotId={shotId} isNarrow={kind === "split"} />;
  const controls = (
    <View className={cn("border-border mx-4 border-t pb-2", isCompact ? "gap-2" : "gap-2.5 pt-2")}>
      {hint}
      <TakeControls shotId={shotId} isCompact={isCompact} isDragged={isDragged} />
    </View>
  );

  if (kind === "wide") {
    return (
      <View className="flex-1 flex-row items-center justify-center gap-2 pb-4 pl-4">
        {viewfinder}
        <View
          className="max-h-full"
          style={{
            width: SIDE_PANEL_WIDTH,
            height: Math.max(layout.frame.height, SIDE_PANEL_MIN_HEIGHT),
          }}
        >
          <ScrollView className="web:touch-pan-y">{details}</ScrollView>
          {controls}
          {Platform.OS === "web" && <ShortcutLegend />}
        </View>
      </View>
    );
  }
  return (
    <View className="flex-1">
      {kind === "split" ? (
        <View className="flex-1 flex-row pl-4">
          {viewfinder}
          <ScrollView className="web:touch-pan-y flex-1">{details}</ScrollView>
        </View>
      ) : (
        <ScrollView className="web:touch-pan-y flex-1" contentContainerClassName="gap-3">
          <View className="items-center">{viewfinder}</View>
          {details}
        </ScrollView>
      )}
      {controls}
    </View>
  );
}
