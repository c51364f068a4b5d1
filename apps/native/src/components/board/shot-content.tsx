import { useTranslation } from "react-i18next";

import { Text, type TextProps } from "@/components/ui/text";
import type { Shot } from "@/lib/api/types";
import { cn } from "@/utils/cn";

export interface ShotContentProps extends TextProps {
  shot: Pick<Shot, "content" | "status">;
  placeholder?: string;
}

/** A shot's frame content: struck when dropped, and a muted placeholder when blank. */
export function ShotContent({ shot, placeholder, className, ...props }: ShotContentProps) {
  const { t } = useTranslation("film");
  const content = shot.content.trim();

  return (
    <Text
      className={cn(
        "text-foreground",
        content === "" && "text-muted",
        shot.status === "dropped" && "text-muted line-through",
        className,
      )}
      {...props}
    >
      {content || (placeholder ?? t("untitledShot"))}
    </Text>
  );
}
