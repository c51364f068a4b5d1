import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CodeInput } from "@/components/sign-in/code-input";
import { ResendButton } from "@/components/sign-in/resend-button";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SIGN_IN_CODE_LENGTH } from "@/lib/account/fields";
import { signInWithCode } from "@/lib/account/sign-in";
import { ApiError } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/error-messages";
import { haptics } from "@/utils/haptics";

export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation("account");
  const [code, setCode] = useState("");
  const verification = useMutation({
    mutationFn: (completeCode: string) => signInWithCode(email, completeCode),
    onSuccess: haptics.success,
    onError: (error) => {
      haptics.warning();
      // After a network error the code is still valid, and stays for a retry.
      if (error instanceof ApiError && error.status === 400) setCode("");
    },
  });

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  return (
    <View className="gap-3">
      <CodeInput code={code} hasError={verification.isError} onChange={changeCode} />
      {verification.error && (
        <Notice variant="error" message={getErrorMessage(verification.error)} />
      )}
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
