export type ItemLayout = { offset: number; length: number };
export type Viewport = { offset: number; height: number };

/** Stacks rows of the given `heights`, starting at offset 0. */
export function buildItemLayouts(heights: readonly number[]): ItemLayout[] {
  let offset = 0;
  return heights.map((length) => {
    const layout = { offset, length };
    offset += length;
    return layout;
  });
}

export function getTotalLength(layouts: readonly ItemLayout[]): number {
  const lastLayout = layouts.at(-1);
  return lastLayout ? lastLayout.offset + lastLayout.length : 0;
}

/** Returns the index of the row that contains `offset`, or of the nearest row. */
export function findIndexAt(layouts: readonly ItemLayout[], offset: number): number {
  const index = layouts.findIndex((layout) => offset < layout.offset + layout.length);
  return index === -1 ? layouts.length - 1 : index;
}

/** Returns the indexes of the rows that intersect `viewport`, and `pinnedIndex` unless it is -1. */
export function getMountedIndexes(
  layouts: readonly ItemLayout[],
  viewport: Viewport,
  pinnedIndex: number,
): number[] {
  if (layouts.length === 0) return [];
  const first = findIndexAt(layouts, viewport.offset);
  const last = findIndexAt(layouts, viewport.offset + viewport.height);
  const indexes = Array.from({ length: last - first + 1 }, (_, position) => first + position);

  if (pinnedIndex === -1 || indexes.includes(pinnedIndex)) return indexes;
  return pinnedIndex < first ? [pinnedIndex, ...indexes] : [...indexes, pinnedIndex];
}

/** Returns the offset of row `index` while row `from` is dragged over row `to`. */
export function getShiftedOffset(
  layouts: readonly ItemLayout[],
  index: number,
  { from, to }: { from: number; to: number },
): number {
  const { offset } = layouts[index];
  if (index === from)
    return layouts[to].offset + (to > from ? layouts[to].length - layouts[from].length : 0);
  if (from < index && index <= to) return offset - layouts[from].length;
  if (to <= index && index < from) return offset + layouts[from].length;
  return offset;
}

/** Returns the nearest scroll offset that shows the whole item, or null if it is already visible. */
export function getRevealOffset(item: ItemLayout, viewport: Viewport): number | null {
  const bottomAlignedOffset = item.offset + item.length - viewport.height;
  if (bottomAlignedOffset > viewport.offset) return bottomAlignedOffset;
  return item.offset < viewport.offset ? item.offset : null;
}
