import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/hooks/use-error-message";
import { getMemberErrorKey } from "@/lib/members/member-error-message";

/** Extends `useErrorMessage` with the error codes of members and invites. */
export function useMemberErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation("members");
  const fallbackMessage = useErrorMessage(error);
  const key = getMemberErrorKey(error);
  return key ? t(key) : fallbackMessage;
}
