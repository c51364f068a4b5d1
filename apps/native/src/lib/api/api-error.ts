import { z } from "zod";

const errorBodySchema = z.object({
  errors: z
    .array(z.object({ code: z.string(), detail: z.string(), attr: z.string().nullish() }))
    .min(1),
});

/** The code of an error response that the API did not produce, such as a proxy's or a captive portal's. */
export const UNEXPECTED_RESPONSE_CODE = "unexpected_response";

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** The request field that the error is about. */
  readonly attr: string | null;

  constructor({
    status,
    code,
    detail = code,
    attr = null,
  }: {
    status: number;
    code: string;
    detail?: string;
    attr?: string | null;
  }) {
    super(`HTTP ${status}: ${detail}`);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.attr = attr;
  }
}

/** The request failed or timed out without a response. It may still have reached the server. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super("The request received no response.", { cause });
    this.name = "NetworkError";
  }
}

export function parseApiError(status: number, body: unknown): ApiError {
  const error = errorBodySchema.safeParse(body).data?.errors[0];
  const fallbackCode = status === 413 ? "request_too_large" : UNEXPECTED_RESPONSE_CODE;
  return new ApiError({ status, ...(error ?? { code: fallbackCode }) });
}

/** Returns whether the API refused the request, so that sending it again cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === UNEXPECTED_RESPONSE_CODE) return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function isUnauthorized(error: unknown): boolean {
  return (
    error instanceof ApiError && error.status === 401 && error.code !== UNEXPECTED_RESPONSE_CODE
  );
}
