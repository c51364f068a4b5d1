import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { requestSignInCode } from "@/lib/account/sign-in";
import { getErrorMessage } from "@/lib/error-messages";
import { toast } from "@/lib/toast";

const RESEND_DELAY_SEC = 30;

export function ResendButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation("account");
  // Timers pause while the user reads the e-mail in another app, so the clock is read each tick.
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const remainingSec = RESEND_DELAY_SEC - Math.max(Math.floor((now - sentAt) / 1000), 0);
  const isWaiting = remainingSec > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isWaiting]);

  const request = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: () => {
      setSentAt(Date.now());
      toast.success(t("code.resent"));
      onResent();
    },
    onError: (error) => toast.error(getErrorMessage(error)),
  });

  return (
    <Button
      label={isWaiting ? t("code.resendIn", { seconds: remainingSec }) : t("code.resend")}
      variant="ghost"
      disabled={isWaiting}
      loading={request.isPending}
      onPress={() => request.mutate(email)}
    />
  );
}
