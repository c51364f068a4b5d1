/** A4 in points. */
export const PAGE_SIZE = { width: 595, height: 842 };

/** In points. The bottom margin holds the running footer. */
export const PAGE_MARGINS = { top: 36, right: 36, bottom: 56, left: 36 };
