/** A native list stops scrolling by itself while one of its rows is dragged. */
export function useTouchDragGuard(_getIsDragging: () => boolean): void {}
