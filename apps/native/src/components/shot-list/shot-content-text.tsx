import { useTranslation } from "react-i18next";

import { ShotContent } from "@/components/board/shot-content";
import type { TextProps } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import type { Shot } from "@/lib/api/types";
import { cn } from "@/utils/cn";

/** One line of a row's content. A blank one prompts only those who can fill it. */
export function ShotContentText({ className, ...props }: TextProps & { shot: Shot }) {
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
