import { ApiError } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/error-messages";
import { i18n } from "@/lib/i18n";
import { toast } from "@/lib/toast";
import members from "@/locales/en/members";

function isMemberErrorCode(code: string): code is keyof typeof members.errors {
  return code in members.errors;
}

/** Returns null unless `error` has a code that is specific to members and invites. */
export function getMemberErrorKey(error: unknown) {
  const code = error instanceof ApiError ? error.code : "";
  return isMemberErrorCode(code) ? (`errors.${code}` as const) : null;
}

export function showMemberError(error: unknown): void {
  const key = getMemberErrorKey(error);
  toast.error(key ? i18n.t(key, { ns: "members" }) : getErrorMessage(error));
}
