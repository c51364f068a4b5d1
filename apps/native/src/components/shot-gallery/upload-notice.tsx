import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useShotImages } from "@/hooks/use-images";
import { useProjectActions } from "@/hooks/use-project-actions";

export function UploadNotice({ shotId }: { shotId: string }) {
  const { t } = useTranslation("shots");
  const { retryImage } = useProjectActions();
  const failedImages = useShotImages(shotId).filter(({ uploadState }) => uploadState === "failed");
  if (failedImages.length === 0) return null;

  return (
    <Notice
      variant="error"
      message={t("image.failed")}
      className="py-1.5"
      action={
        <Button
          variant="secondary"
          size="sm"
          label={t("image.retry")}
          onPress={() => failedImages.forEach(({ id }) => retryImage(id))}
        />
      }
    />
  );
}
