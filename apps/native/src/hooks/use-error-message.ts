import { useTranslation } from "react-i18next";

import { getErrorKey } from "@/lib/error-messages";

/**
 * Returns the message of `error`, or undefined without one. Use it in a render, where React Compiler
 * would keep the result of `getErrorMessage` after a language change.
 */
export function useErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation("errors");
  return error ? t(getErrorKey(error)) : undefined;
}
