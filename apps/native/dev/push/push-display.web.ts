import type { PushPermission } from "@/lib/push/push";
import { colors } from "@/lib/theme";

import type { PushDisplay, RecordedMessage } from "./types";

// A banner needs no permission. Set this localStorage key to "undetermined" or "denied" to try those states.
const PERMISSION_KEY = "takeboard.fake-push-permission";

const BANNER_STYLE = `position: fixed; z-index: 10000; top: 8px; right: 8px; display: flex;
  width: min(374px, 100vw - 16px); border-radius: 20px; background: ${colors.foreground};
  box-shadow: 0 8px 32px #000a; color: ${colors.background}; font: 14px/19px "DM Sans", sans-serif`;
const BUTTON_STYLE = "border: 0; background: none; color: inherit; font: inherit; cursor: pointer";

const tapListeners = new Set<(data: unknown) => void>();

function createElement(
  tagName: string,
  style: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createBanner({ title, body, data }: RecordedMessage): HTMLElement {
  const openButton = createElement(
    "button",
    `${BUTTON_STYLE}; flex: 1; min-width: 0; padding: 12px 0 12px 16px; text-align: left; overflow-wrap: anywhere`,
    createElement("div", "font-weight: 600", title),
    createElement("div", "", body),
  );
  const closeButton = createElement("button", `${BUTTON_STYLE}; width: 44px; font-size: 20px`, "×");
  const banner = createElement("div", BANNER_STYLE, openButton, closeButton);

  banner.role = "alert";
  banner.dataset.testid = "push-banner";
  closeButton.ariaLabel = "Dismiss notification";
  openButton.onclick = () => tapListeners.forEach((listener) => listener(data));
  banner.onclick = () => banner.remove();
  return banner;
}

/** Shows messages as banners outside the React tree, so that one outlives a sign-out as a system one does. */
export const pushDisplay: PushDisplay = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ?? "granted") as PushPermission,
  requestPermission: async () => {
    localStorage.removeItem(PERMISSION_KEY);
    return "granted";
  },
  subscribeToTaps: (listener) => {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
  showMessage: async (message) => document.body.append(createBanner(message)),
};
