import { useEffect, useState } from "react";
import { View } from "react-native";

import { JumpSheet } from "@/components/on-set/jump-sheet";
import { NumberLockPrompt } from "@/components/on-set/number-lock-prompt";
import { OnSetEmptyState } from "@/components/on-set/on-set-empty-state";
import { OnSetHeader } from "@/components/on-set/on-set-header";
import { ShotPager } from "@/components/on-set/shot-pager";
import { OfflineBanner } from "@/components/sync/offline-banner";
import { useGoBack } from "@/hooks/use-go-back";
import { useKeyboardShortcuts } from "@/hooks/use-keyboard-shortcuts";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useOnSetRun } from "@/hooks/use-on-set-run";
import { useScreenAwake } from "@/hooks/use-screen-awake";
import { suppressHorizontalFling } from "@/lib/on-set/suppress-fling";
import { dismissSnackbar } from "@/lib/snackbar";

export function OnSetMode() {
  const run = useOnSetRun();
  const goBack = useGoBack();
  const [pageSize, handleLayout] = useLayoutSize();
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);
  const openJumpSheet = () => setIsJumpSheetOpen(true);

  // An Undo snackbar from the previous screen would cover the take buttons.
  useEffect(() => dismissSnackbar(), []);
  useScreenAwake();
  useKeyboardShortcuts(isJumpSheetOpen ? {} : { g: openJumpSheet, Escape: goBack });

  return (
    <>
      <OfflineBanner />
      <OnSetHeader run={run} onClose={goBack} onOpenJumpSheet={openJumpSheet} />
      <View
        ref={suppressHorizontalFling}
        className="flex-1 overflow-hidden"
        onLayout={handleLayout}
      >
        {run.currentShotId ? (
          <>
            <ShotPager
              key={run.pagerKey}
              run={run}
              currentShotId={run.currentShotId}
              size={pageSize}
              hasShortcuts={!isJumpSheetOpen}
            />
            <NumberLockPrompt />
          </>
        ) : (
          <OnSetEmptyState run={run} />
        )}
      </View>
      <JumpSheet run={run} isOpen={isJumpSheetOpen} onClose={() => setIsJumpSheetOpen(false)} />
    </>
  );
}
