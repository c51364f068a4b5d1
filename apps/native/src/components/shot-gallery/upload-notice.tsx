import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useProjectActions } from "@/hooks/use-project-actions";
import { getApiErrorMessage } from "@/lib/error-messages";
import { uploadsAtom } from "@/lib/sync/queue-atoms";

export function UploadNotice({ shotId }: { shotId: string }) {
  const { t } = useTranslation("shots");
  const { retryImage } = useProjectActions();
  const failedUploads = useAtomValue(uploadsAtom).filter(
    (upload) => upload.shotId === shotId && upload.failure,
  );
  const failure = failedUploads.at(0)?.failure;
  if (!failure) return null;

  return (
    <Notice
      variant="error"
      message={t("image.failedWithReason", { reason: getApiErrorMessage(failure) })}
      className="py-1.5"
      action={
        <Button
          variant="secondary"
          size="sm"
          label={t("image.retry")}
          onPress={() => failedUploads.forEach(({ id }) => retryImage(id))}
        />
      }
    />
  );
}
