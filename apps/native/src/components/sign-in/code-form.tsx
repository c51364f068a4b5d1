import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CodeInput } from "@/components/sign-in/code-input";
import { ResendButton } from "@/components/sign-in/resend-button";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useErrorMessage } from "@/hooks/use-error-message";
import { SIGN_IN_CODE_LENGTH } from "@/lib/account/fields";
import { signInWithCode } from "@/lib/account/sign-in";
import { ApiError } from "@/lib/api/client";
import { haptics } from "@/utils/haptics";

/** After any other error, such as a network error, the code is still valid and stays for a retry. */
function isCodeRejected(error: unknown): boolean {
  return error instanceof ApiError && error.status === 400;
}

export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation("account");
  const [code, setCode] = useState("");
  const verification = useMutation({
    mutationFn: (completeCode: string) => signInWithCode(email, completeCode),
    onSuccess: haptics.success,
    onError: (error) => {
      haptics.warning();
      if (isCodeRejected(error)) setCode("");
    },
  });
  const errorMessage = useErrorMessage(verification.error);

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  return (
    <View className="gap-3">
      <CodeInput code={code} hasError={isCodeRejected(verification.error)} onChange={changeCode} />
      {errorMessage && <Notice variant="error" message={errorMessage} />}
      <Button
        label={t("code.verify")}
        className="mt-2"
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        loading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <ResendButton email={email} onResent={() => changeCode("")} />
    </View>
  );
}
