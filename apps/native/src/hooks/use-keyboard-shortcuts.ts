/** Handlers by `KeyboardEvent.key`: "ArrowRight", " ", "+". Letters are lower case. */
export type KeyboardShortcuts = Record<string, (() => void) | undefined>;

/** React Native reports no hardware key events outside text fields, so this is web only. */
export function useKeyboardShortcuts(_shortcuts: KeyboardShortcuts): void {}
