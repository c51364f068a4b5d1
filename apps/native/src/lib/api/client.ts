import createClient, { type Client } from "openapi-fetch";

import { NetworkError, parseApiError } from "@/lib/api/api-error";
import type { paths } from "@/lib/api/schema";
import { reportRequestOutcome } from "@/lib/connection-state";
import { getLanguage } from "@/lib/i18n";
import { expireSession, getSession } from "@/lib/session-state";

export { ApiError, NetworkError } from "@/lib/api/api-error";

const REQUEST_TIMEOUT_MS = 15_000;

async function sendRequest(request: Request): Promise<Response> {
  const token = getSession()?.token;
  const hasSessionToken = token !== undefined && !request.headers.has("Authorization");
  if (hasSessionToken) request.headers.set("Authorization", `Bearer ${token}`);

  // The server writes e-mails and pushes in this language when the account's locale is "system".
  request.headers.set("Accept-Language", getLanguage());

  let response: Response;
  try {
    // The signal also aborts a response body that stalls.
    response = await fetch(request, {
      signal: AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    });
  } catch (error) {
    if (!request.signal.aborted) reportRequestOutcome({ hasReachedServer: false });
    throw new NetworkError(error);
  }

  // A gateway error or a captive portal answers in HTML, and the API never does.
  const isApiResponse = !response.headers.get("Content-Type")?.includes("html");
  reportRequestOutcome({
    hasReachedServer: isApiResponse && response.status !== 502 && response.status !== 504,
  });
  if (hasSessionToken && isApiResponse && response.status === 401) expireSession(token);
  return response;
}

function createApiClient(url: string): Client<paths> {
  return createClient<paths>({ baseUrl: `${url}/api/v1`, fetch: sendRequest });
}

let apiUrl = "";

export let api = createApiClient(apiUrl);

/** `url` is the server's origin, without `/api/v1`. */
export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/$/, "");
  api = createApiClient(apiUrl);
}

export function getApiUrl(): string {
  return apiUrl;
}

/** Returns the body of a successful response. Rejects with `ApiError` or `NetworkError`. */
export async function unwrapResponse<T>(
  request: Promise<{ data?: T; error?: unknown; response: Response }>,
): Promise<T> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw cause instanceof NetworkError ? cause : new NetworkError(cause);
  });
  if (!response.ok) throw parseApiError(response.status, error);
  return data as T;
}
