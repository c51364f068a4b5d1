import { createHash } from "node:crypto";

import { fireEvent, screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { Alert } from "react-native";

import { getSession } from "@/lib/session";

import {
  advanceTime,
  enterText,
  HttpError,
  pressAlertButton,
  pressButton,
  renderApp,
  selectRadio,
  setOnline,
  TestServer,
} from "../render-app";

jest.mock("expo-web-browser", () => ({
  openAuthSessionAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  randomUUID: () => require("node:crypto").randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    require("node:crypto").createHash(algorithm).update(text).digest("hex"),
}));
// expo-linking reads the URL scheme from the native manifest, which Jest lacks.
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  makeRedirectUri: ({ native }) => native,
}));

const CODE = "123456";
const PUBLIC = { isPublic: true };

async function openSignIn({ clientId = null, displayName = "Lena Okafor" } = {}) {
  const server = new TestServer();
  server.user.displayName = displayName;
  const session = { token: server.user.id, user: server.user };
  const verifyCode = ({ body }) => {
    if (body.code !== CODE) throw new HttpError(400, "invalid_code");
    return session;
  };
  server.addRoute("POST", "/auth/request-code", () => undefined, PUBLIC);
  server.addRoute("POST", "/auth/verify-code", verifyCode, PUBLIC);
  server.addRoute("GET", "/auth/apple", () => ({ clientId }), PUBLIC);
  server.addRoute("POST", "/auth/apple", () => session, PUBLIC);
  return renderApp({ server, user: null });
}

async function requestCode(email = "lena@takeboard.test") {
  await enterText("E-mail", email);
  await pressButton("Send me a code");
}

function getPostedBodies(server, path) {
  return server.requests
    .filter((request) => request.method === "POST" && request.path === path)
    .map(({ body }) => body);
}

describe("e-mail sign-in", () => {
  test("an invalid address is explained and not sent", async () => {
    const { server } = await openSignIn();

    await requestCode("lena");

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(getPostedBodies(server, "/auth/request-code")).toEqual([]);
  });

  test("a corrected address is sent", async () => {
    const { getPathname } = await openSignIn();
    await requestCode("lena");

    await requestCode();

    expect(getPathname()).toBe("/verify-code");
  });

  test("a pasted code signs in and opens Projects", async () => {
    const { getPathname } = await openSignIn();
    await requestCode();

    await enterText("6-digit code", "123 456");

    expect(getPathname()).toBe("/");
  });

  test("the other tabs are mounted after sign-in", async () => {
    await openSignIn();
    await requestCode();

    await enterText("6-digit code", CODE);

    expect(screen.getByText("App language", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("a wrong code is explained and cleared", async () => {
    await openSignIn();
    await requestCode();

    await enterText("6-digit code", "000000");

    expect(screen.getByText(/code is incorrect/)).toBeOnTheScreen();
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("a new code can be requested after 30 seconds", async () => {
    const { server } = await openSignIn();
    await requestCode();
    expect(screen.getByRole("button", { name: /Send a new code in/ })).toBeDisabled();

    await advanceTime(31_000);
    await pressButton("Send a new code");

    expect(getPostedBodies(server, "/auth/request-code")).toHaveLength(2);
  });

  test("a mail server failure is explained beside the address", async () => {
    const { server } = await openSignIn();
    const failDelivery = () => {
      throw new HttpError(503, "email_unavailable");
    };
    server.addRoute("POST", "/auth/request-code", failDelivery, PUBLIC);

    await requestCode();

    expect(screen.getByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
  });

  test("the first sign-in asks for a name before Projects", async () => {
    const { server, getPathname } = await openSignIn({ displayName: "" });
    await requestCode();
    await enterText("6-digit code", CODE);
    expect(getPathname()).toBe("/display-name");

    await enterText("Your name", " Lena ");
    await pressButton("Continue");

    expect([server.user.displayName, getPathname()]).toEqual(["Lena", "/"]);
  });
});

describe("Apple sign-in", () => {
  function mockAppleRedirect(fields) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
      const state = new URL(url).searchParams.get("state");
      const fragment = new URLSearchParams({ state, ...fields });
      return { type: "success", url: `takeboard://sign-in#${fragment}` };
    });
  }

  test("is hidden when the server has no client id", async () => {
    await openSignIn();

    expect(screen.queryByText("Sign in with Apple")).toBeNull();
  });

  test("sends Apple the hash of the nonce that it sends the server", async () => {
    const { server, getPathname } = await openSignIn({ clientId: "app.takeboard.web" });
    mockAppleRedirect({ id_token: "token" });

    await pressButton("Sign in with Apple");

    const [{ nonce, identityToken }] = getPostedBodies(server, "/auth/apple");
    const authorizationUrl = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0]);
    expect(authorizationUrl.searchParams.get("nonce")).toBe(
      createHash("sha256").update(nonce).digest("hex"),
    );
    expect([identityToken, getPathname()]).toEqual(["token", "/"]);
  });

  test("asks Apple for an authorization code and sends it to the server", async () => {
    const { server } = await openSignIn({ clientId: "app.takeboard.web" });
    mockAppleRedirect({ id_token: "token", code: "code-1" });

    await pressButton("Sign in with Apple");

    const authorizationUrl = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0]);
    expect(authorizationUrl.searchParams.get("response_type")).toBe("code id_token");
    expect(getPostedBodies(server, "/auth/apple")).toMatchObject([{ authorizationCode: "code-1" }]);
  });

  test("refuses a response with another state", async () => {
    await openSignIn({ clientId: "app.takeboard.web" });
    mockAppleRedirect({ id_token: "token", state: "other" });

    await pressButton("Sign in with Apple");

    expect(screen.getByText(/Apple didn’t work/)).toBeOnTheScreen();
    expect(getSession()).toBeNull();
  });

  test("shows no error after a cancellation", async () => {
    await openSignIn({ clientId: "app.takeboard.web" });
    mockAppleRedirect({ error: "user_cancelled_authorize" });

    await pressButton("Sign in with Apple");

    expect(screen.queryByText(/Apple didn’t work/)).toBeNull();
    expect(getSession()).toBeNull();
  });
});

describe("Me", () => {
  test("a language applies at once and is saved to the account", async () => {
    const { server } = await renderApp({ route: "/me" });

    await selectRadio("简体中文");

    expect(screen.getByText("应用语言")).toBeOnTheScreen();
    expect(server.user.locale).toBe("zh-Hans");
  });

  test("a language chosen offline is saved after reconnecting", async () => {
    const { server } = await renderApp({ route: "/me" });
    await setOnline(false);
    await selectRadio("繁體中文");

    await setOnline(true);

    expect(server.user.locale).toBe("zh-Hant");
  });

  test("the language that another device chose is adopted", async () => {
    const server = new TestServer();
    const storedUser = { ...server.user };
    server.user.locale = "zh-Hant";

    await renderApp({ server, user: storedUser, route: "/me" });

    expect(screen.getByText("App 語言")).toBeOnTheScreen();
  });

  test("signing out without pending edits does not ask", async () => {
    const { getPathname } = await renderApp({ route: "/me" });

    await pressButton("Sign out");

    expect(Alert.alert).not.toHaveBeenCalled();
    expect(getPathname()).toBe("/sign-in");
  });

  test("signing out with a pending edit asks first", async () => {
    const server = new TestServer();
    await renderApp({ server, route: `/projects/${server.addProject().id}/settings` });
    await setOnline(false);
    await fireEvent.press(screen.getByRole("radio", { name: /9:16/ }));
    await renderApp({ server, route: "/me" });

    await pressButton("Sign out");
    await pressAlertButton("Cancel");

    expect(jest.mocked(Alert.alert).mock.lastCall[1]).toMatch(/1 change has not synced/);
    expect(getSession()).not.toBeNull();
  });

  test("closing Account with an unsaved name asks first", async () => {
    const { getPathname } = await renderApp({ route: "/account" });
    await enterText("Your name", "Lena O.");

    await pressButton("Close");
    await pressAlertButton("Keep editing");

    expect(getPathname()).toBe("/account");
  });

  test("closing Account after saving the name does not ask", async () => {
    const { getPathname } = await renderApp({ route: "/account" });
    await enterText("Your name", "Lena O. ");
    await pressButton("Save");

    await pressButton("Close");

    expect(getPathname()).toBe("/");
  });

  test("an unsaved name does not hold Account open after the deletion", async () => {
    const server = new TestServer();
    server.addRoute("DELETE", "/me", () => undefined);
    const { getPathname } = await renderApp({ server, route: "/account" });
    await enterText("Your name", "Lena O.");

    await pressButton("Delete account");
    await pressAlertButton("Delete account");

    expect([getPathname(), jest.mocked(Alert.alert).mock.calls.length]).toEqual(["/sign-in", 1]);
  });

  test("the deletion confirmation lists only the owned projects", async () => {
    const server = new TestServer();
    server.addProject({ title: "Night Ferry" });
    server.addProject({ title: "City After Dark", role: "editor" });
    await renderApp({ server, route: "/account" });

    await pressButton("Delete account");

    const message = jest.mocked(Alert.alert).mock.lastCall[1];
    expect(message).toContain("Night Ferry");
    expect(message).not.toContain("City After Dark");
  });
});
