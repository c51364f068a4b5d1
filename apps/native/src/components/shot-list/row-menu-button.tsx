import IconDotsVertical from "@tabler/icons-react-native/IconDotsVertical";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type Insets, Pressable } from "react-native";

import { activeRowAtom } from "@/lib/shot-list/active-row";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type RowMenuButtonProps = {
  shotId: string;
  number: string;
  className?: string;
  tabIndex?: 0 | -1;
  hitSlop?: Insets;
  children?: ReactNode;
};

/** Selects the row, which shows the action bar. */
export function RowMenuButton({
  shotId,
  number,
  className,
  children,
  ...props
}: RowMenuButtonProps) {
  const { t } = useTranslation("shots");
  const setActiveRow = useSetAtom(activeRowAtom);

  return (
    <Pressable
      role="button"
      aria-label={t("action.menu", { number })}
      className={cn("flex-row items-center active:opacity-60", className)}
      onPress={() =>
        setActiveRow((row) =>
          row?.shotId === shotId && row.state === "selected" ? null : { shotId, state: "selected" },
        )
      }
      {...props}
    >
      {children}
      <IconDotsVertical size={16} color={colors.input} />
    </Pressable>
  );
}
