import * as Sentry from "@sentry/react-native";

import { startCrashReports } from "@/lib/crash-reports";
import { setSession } from "@/lib/session-state";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), setUser: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test("Sentry stays off without a DSN", () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("Sentry receives only the id of the user who signs in", () => {
  startCrashReports("https://key@sentry.test/1");

  setSession({
    token: "token",
    user: { id: "user-1", email: "lena@example.test", displayName: "Lena", locale: "system" },
  });

  expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: "user-1" });
});
