import { ApiError, NetworkError } from "@/lib/api/api-error";
import { i18n } from "@/lib/i18n";
import type errors from "@/locales/en/errors";

type ErrorKey = keyof typeof errors;
type ApiFailure = Pick<ApiError, "status" | "code">;

const KEYS_BY_CODE: Record<string, ErrorKey> = {
  invalid_code: "invalidCode",
  code_expired: "codeExpired",
  too_many_attempts: "tooManyAttempts",
  email_unavailable: "emailUnavailable",
  project_not_found: "projectNotFound",
  shot_limit_reached: "shotLimitReached",
  shot_number_taken: "shotNumberTaken",
  scene_limit_reached: "sceneLimitReached",
  image_limit_reached: "imageLimitReached",
  image_too_large: "imageTooLarge",
  invalid_image: "invalidImage",
  unexpected_response: "unreachable",
};

const KEYS_BY_STATUS: Record<number, ErrorKey> = {
  400: "invalid",
  401: "sessionExpired",
  403: "notPermitted",
  404: "notFound",
  413: "tooLarge",
  429: "tooManyRequests",
};

function getApiErrorKey({ status, code }: ApiFailure): ErrorKey {
  return KEYS_BY_CODE[code] ?? KEYS_BY_STATUS[status] ?? (status >= 500 ? "server" : "unknown");
}

export function getErrorKey(error: unknown): ErrorKey {
  if (error instanceof ApiError) return getApiErrorKey(error);
  return error instanceof NetworkError ? "unreachable" : "unknown";
}

export function getApiErrorMessage(failure: ApiFailure): string {
  return i18n.t(getApiErrorKey(failure), { ns: "errors" });
}

/** Returns a localized sentence. A feature maps its own error codes before it calls this. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(getErrorKey(error), { ns: "errors" });
}
