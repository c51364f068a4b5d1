import { api, NetworkError, setApiUrl, unwrapResponse } from "@/lib/api/client";
import { getIsOnline, setIsOnline } from "@/lib/connection-state";
import { getSession, setSession } from "@/lib/session-state";

const ERROR_BODY = { errors: [{ code: "permission_denied", detail: "Denied.", attr: null }] };

function createHtmlResponse(status) {
  return new Response("<html></html>", { status, headers: { "Content-Type": "text/html" } });
}

function requestMe(respond) {
  globalThis.fetch = respond;
  return unwrapResponse(api.GET("/me"));
}

beforeEach(() => {
  setApiUrl("http://takeboard.test");
  setSession({ token: "token", user: { id: "user" } });
  setIsOnline(true);
});

afterEach(() => jest.restoreAllMocks());

test("an API error carries its status and code", async () => {
  const request = requestMe(async () => Response.json(ERROR_BODY, { status: 403 }));

  await expect(request).rejects.toMatchObject({ status: 403, code: "permission_denied" });
});

test("a request that exceeds 15 s fails and marks the app offline", async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, "timeout").mockReturnValue(AbortSignal.abort());

  await expect(requestMe(async (_request, { signal }) => signal.throwIfAborted())).rejects.toThrow(
    NetworkError,
  );

  expect(timeoutSpy).toHaveBeenCalledWith(15_000);
  expect(getIsOnline()).toBe(false);
});

test.each([200, 502])("an HTML response with status %i marks the app offline", async (status) => {
  await expect(requestMe(async () => createHtmlResponse(status))).rejects.toThrow();

  expect(getIsOnline()).toBe(false);
});

test("a response right after a failure does not end the offline state", async () => {
  const nowSpy = jest.spyOn(performance, "now").mockReturnValue(0);
  setIsOnline(false);

  await requestMe(async () => Response.json({}));
  expect(getIsOnline()).toBe(false);
  nowSpy.mockReturnValue(1000);
  await requestMe(async () => Response.json({}));
  expect(getIsOnline()).toBe(true);
});

test("a captive portal's 401 keeps the session", async () => {
  await expect(requestMe(async () => createHtmlResponse(401))).rejects.toThrow();

  expect(getSession()).not.toBeNull();
});

test("a 401 for a previous token keeps the new session", async () => {
  const request = requestMe(async () => {
    setSession({ token: "new-token", user: { id: "user" } });
    return Response.json(ERROR_BODY, { status: 401 });
  });

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(getSession().token).toBe("new-token");
});
