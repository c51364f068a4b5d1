import { useTranslation } from "react-i18next";

import { Text, type TextProps } from "@/components/ui/text";
import { cn } from "@/utils/cn";

export function ShotDialogue({ dialogue, className, ...props }: TextProps & { dialogue: string }) {
  const { t, i18n } = useTranslation("board");

  if (dialogue.trim() === "") return null;
  // Chinese has no italics.
  return (
    <Text
      className={cn("text-muted", i18n.language === "en" && "font-sans-italic", className)}
      {...props}
    >
      {t("quotedDialogue", { dialogue: dialogue.trim() })}
    </Text>
  );
}
