import { useEffect, useEffectEvent } from "react";

/** Stops the browser from taking a dragging finger for a scroll, which would cancel the drag. */
export function useTouchDragGuard(getIsDragging: () => boolean): void {
  const handleTouchMove = useEffectEvent((event: TouchEvent) => {
    if (getIsDragging()) event.preventDefault();
  });

  // Only a listener that exists when the touch starts can cancel its moves.
  useEffect(() => {
    document.addEventListener("touchmove", handleTouchMove, { passive: false });
    return () => document.removeEventListener("touchmove", handleTouchMove);
  }, []);
}
