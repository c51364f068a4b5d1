// Safari ends the composition before the keydown of its Enter, which only this code identifies.
const IME_KEY_CODE = 229;

export function isImeKeyEvent(event: Pick<KeyboardEvent, "isComposing" | "keyCode">): boolean {
  return event.isComposing || event.keyCode === IME_KEY_CODE;
}
