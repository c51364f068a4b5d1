import { useTranslation } from "react-i18next";

import { ShotContent, type ShotContentProps } from "@/components/board/shot-content";
import { usePermissions } from "@/hooks/use-project";
import { cn } from "@/utils/cn";

/** One line of a row's content. A blank one prompts only those who can fill it. */
export function ShotContentText({ className, ...props }: ShotContentProps) {
  const { t } = useTranslation("shots");
  const { canEdit } = usePermissions();

  return (
    <ShotContent
      numberOfLines={1}
      placeholder={canEdit ? t("describeShot") : undefined}
      className={cn("flex-1", className)}
      {...props}
    />
  );
}
