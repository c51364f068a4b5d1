import { useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";

import { PagerShortcuts } from "@/components/on-set/pager-shortcuts";
import { ShotPage } from "@/components/on-set/shot-page";
import { useFontScale } from "@/components/ui/text";
import type { OnSetRun } from "@/hooks/use-on-set-run";
import { useProject } from "@/hooks/use-project";
import type { Size } from "@/lib/frame/aspect-ratio";
import { getPageLayout } from "@/lib/on-set/page-layout";
import { findNextShotId } from "@/lib/on-set/pages";

const PAGE_ANIMATION = { type: "timing", duration: 240 } as const;

function configurePanGesture(gesture: CarouselPanGesture) {
  // A tap that slips a few points still counts its take, and long details still scroll.
  gesture.activeOffsetX([-20, 20]).failOffsetY([-20, 20]);
  gesture.config.touchAction = "pan-y";
}

interface ShotPagerProps {
  run: OnSetRun;
  currentShotId: string;
  size: Size;
  hasShortcuts: boolean;
}

export function ShotPager({ run, currentShotId, size, hasShortcuts }: ShotPagerProps) {
  const carouselRef = useRef<CarouselRef>(null);
  const isMotionReduced = useReducedMotion();
  const layout = getPageLayout(size, useProject().aspectRatio, useFontScale());
  const { pageIds, remainingIds } = run;
  const currentIndex = pageIds.indexOf(currentShotId);

  function showShot(shotId: string) {
    const index = pageIds.indexOf(shotId);
    if (index !== currentIndex + 1) run.jumpToShot(shotId);
    else carouselRef.current?.scrollTo({ index, animated: !isMotionReduced });
  }

  return (
    <>
      <Carousel
        ref={carouselRef}
        testID="shot-pager"
        data={pageIds}
        // With keys, the carousel stays on its shot when pages before it are added or removed.
        keyExtractor={(shotId) => shotId}
        defaultIndex={currentIndex}
        renderWindowSize={2}
        animation={PAGE_ANIMATION}
        style={{ width: size.width, height: size.height }}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={run.handlePageChange}
        renderItem={({ item, index, relativeProgress }) => (
          <ShotPage
            shotId={item}
            nextShotId={findNextShotId(pageIds, index, remainingIds)}
            layout={layout}
            isDragged={() => item === currentShotId && Math.abs(relativeProgress.get()) > 0.01}
            onShowShot={showShot}
          />
        )}
      />
      {hasShortcuts && (
        <PagerShortcuts
          shotId={currentShotId}
          onPrevious={() => carouselRef.current?.prev({ animated: false })}
          onNext={() => carouselRef.current?.next({ animated: false })}
        />
      )}
    </>
  );
}
