const EDGE_HEIGHT = 64;
const MAX_STEP = 20;

/**
 * Returns the distance to scroll in one step of a drag, from the finger's positions in the viewport.
 * It is 0 until the finger has moved toward an edge, so that lifting a row there does not scroll.
 */
export function getAutoScrollStep(startY: number, y: number, viewportHeight: number): number {
  const depthAbove = Math.min(EDGE_HEIGHT, startY) - y;
  const depthBelow = y - Math.max(viewportHeight - EDGE_HEIGHT, startY);
  const getStep = (depth: number) => MAX_STEP * Math.min(Math.max(depth / EDGE_HEIGHT, 0), 1);
  return getStep(depthBelow) - getStep(depthAbove);
}
