/** A ref callback for the pager's parent. Only browsers need it: see suppress-fling.web.ts. */
export function suppressHorizontalFling(_view: unknown): void {}
