import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { Alert, AppState, type AppStateStatus } from "react-native";

import type { User } from "@/lib/api/types";
import { unavailableBilling } from "@/lib/billing/unavailable-billing";
import { setIsOnline } from "@/lib/connection-state";
import { unavailablePush } from "@/lib/push/unavailable-push";
import { type Services, ServicesContext } from "@/lib/services";
import { startSession } from "@/lib/session";
import { setSession } from "@/lib/session-state";
import { deviceStorage } from "@/lib/storage";

import { API_URL, connectNetwork, setNetworkOnline } from "./mocks/network";
import { TestServer } from "./server/test-server";

export { getToastTitles } from "./get-toast-titles";
export { HttpError } from "./server/http-error";
export { TestServer };

type RenderAppOptions = {
  route?: string;
  server?: TestServer;
  /** Defaults to `server.user`. Null renders the app signed out. */
  user?: User | null;
  services?: Partial<Services>;
};

const DEFAULT_SERVICES: Services = {
  apiUrl: API_URL,
  billing: unavailableBilling,
  push: unavailablePush,
  MapPicker: null,
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Alert, "alert").mockImplementation(() => {});
  deviceStorage.clearAll();
});

/**
 * Renders the real routes and sync engine against `server`, under fake timers. A second call in one test
 * restarts the app: memory is discarded and storage is kept.
 */
export async function renderApp({
  route = "/",
  server = new TestServer(),
  user = server.user,
  services,
}: RenderAppOptions = {}) {
  if (!screen.isDetached) await screen.unmount();
  setSession(null);
  setIsOnline(true);
  connectNetwork(server);
  if (user) startSession({ token: user.id, user: { ...user } });

  const value = { ...DEFAULT_SERVICES, ...services };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={value}>{children}</ServicesContext>
  );
  const app = await renderRouter("./src/app", { initialUrl: route, wrapper });
  await advanceTime();
  return { server, getPathname: app.getPathname, getSearchParams: app.getSearchParams };
}

/** Runs the timers that are due within `durationMs`, and the requests and renders that they cause. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a change on the server, such as another member's edit, and lets the app receive it. */
export async function runOnServer(change: () => unknown): Promise<void> {
  await act(async () => void change());
  await advanceTime();
}

export function setOnline(isOnline: boolean): Promise<void> {
  return runOnServer(() => setNetworkOnline(isOnline));
}

export function setAppState(state: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return runOnServer(() =>
    calls.forEach(([type, listener]) => type === "change" && listener(state)),
  );
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole("radio", { name }));
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  // fireEvent awaits the handler, so it would deadlock on one that awaits an alert.
  await userEvent.press(await screen.findByRole("button", { name }));
  await advanceTime();
}

/** Opens the menu whose trigger is labelled `menuName` and selects `itemName`. */
export async function selectMenuItem(
  menuName: string | RegExp,
  itemName: string | RegExp,
): Promise<void> {
  await pressButton(menuName);
  await fireEvent.press(screen.getByRole("menuitem", { name: itemName }));
  await advanceTime();
}

/** Presses the button `label` of the last system alert. */
export async function pressAlertButton(label: string): Promise<void> {
  const button = jest.mocked(Alert.alert).mock.lastCall?.[2]?.find(({ text }) => text === label);
  if (!button) throw new Error(`The last alert has no button "${label}".`);
  await act(async () => button.onPress?.());
  await advanceTime();
}
