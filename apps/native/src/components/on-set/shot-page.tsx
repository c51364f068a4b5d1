import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";

import { MarkShotButton } from "@/components/on-set/mark-shot-button";
import { NextShotHint } from "@/components/on-set/next-shot-hint";
import { ShortcutLegend } from "@/components/on-set/shortcut-legend";
import { ShotDetails } from "@/components/on-set/shot-details";
import { TakeCounter } from "@/components/on-set/take-counter";
import { Viewfinder } from "@/components/on-set/viewfinder";
import { EmptyState } from "@/components/ui/empty-state";
import { useShot } from "@/hooks/use-shots";
import { useTakeActions } from "@/hooks/use-take-actions";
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
  const shot = useShot(shotId);
  const { addTake, removeTake, toggleShot } = useTakeActions(shot);
  const isCompleted = shot?.status === "shot";
  const { kind, isCompact } = layout;

  // A browser fires a click when a mouse drag ends over the button that it started on.
  function ignoreAfterDrag(action?: () => void) {
    if (!action) return undefined;
    return () => {
      if (!isDragged()) action();
    };
  }

  const hint = (
    <NextShotHint
      nextShotId={nextShotId}
      isCurrentDone={!shot || isCompleted || shot.status === "dropped"}
      onPress={onShowShot}
    />
  );

  if (!shot) {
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
    <View className={cn("px-4 pb-2", isCompact ? "gap-2" : "gap-2.5 pt-2")}>
      {hint}
      <TakeCounter
        takes={shot.takes}
        isCompact={isCompact}
        onAdd={ignoreAfterDrag(addTake)}
        onRemove={ignoreAfterDrag(removeTake)}
      />
      <MarkShotButton
        isCompleted={isCompleted}
        isCompact={isCompact}
        onPress={ignoreAfterDrag(toggleShot)}
      />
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
