export type ItemLayout = { index: number; offset: number; length: number };
export type Viewport = { offset: number; height: number };

/** Stacks rows of the given `heights` below `startOffset`. */
export function buildItemLayouts(heights: readonly number[], startOffset: number): ItemLayout[] {
  let offset = startOffset;
  return heights.map((length, index) => {
    const layout = { index, offset, length };
    offset += length;
    return layout;
  });
}

/** Returns the nearest scroll offset that shows the whole item, or null if it is already visible. */
export function getRevealOffset(item: ItemLayout, viewport: Viewport): number | null {
  const bottomAlignedOffset = item.offset + item.length - viewport.height;
  if (bottomAlignedOffset > viewport.offset) return bottomAlignedOffset;
  return item.offset < viewport.offset ? item.offset : null;
}
