import { ApiError } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/error-messages";
import { i18n } from "@/lib/i18n";
import { toast } from "@/lib/toast";
import members from "@/locales/en/members";

function isMemberErrorCode(code: string): code is keyof typeof members.errors {
  return code in members.errors;
}

export function getMemberErrorMessage(error: unknown): string {
  return error instanceof ApiError && isMemberErrorCode(error.code)
    ? i18n.t(`errors.${error.code}`, { ns: "members" })
    : getErrorMessage(error);
}

export function showMemberError(error: unknown): void {
  toast.error(getMemberErrorMessage(error));
}
