// A canceled touchmove also cancels the click, so a tap that slips less than this is left alone.
const MIN_SWIPE_DISTANCE = 20;

/**
 * A ref callback for the pager's parent. After a fast swipe Chromium runs a fling, even where
 * nothing scrolls, and the tap that stops it fires no click, which would lose a take.
 */
export function suppressHorizontalFling(element: HTMLElement | null): void {
  let startTouch: Touch | undefined;

  function handleTouchMove(event: TouchEvent) {
    const touch = event.touches[0];
    if (!touch || !startTouch || !event.cancelable) return;
    const distanceX = Math.abs(touch.clientX - startTouch.clientX);
    const distanceY = Math.abs(touch.clientY - startTouch.clientY);
    if (distanceX > Math.max(distanceY, MIN_SWIPE_DISTANCE)) event.preventDefault();
  }

  element?.addEventListener("touchstart", (event) => (startTouch = event.touches[0]));
  element?.addEventListener("touchmove", handleTouchMove, { passive: false });
}
