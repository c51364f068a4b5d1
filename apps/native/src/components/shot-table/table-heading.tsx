import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { COLUMN_CLASSES, isNumericColumn } from "@/components/shot-table/column-classes";
import { Text } from "@/components/ui/text";
import { TABLE_COLUMNS } from "@/lib/shot-table/cell-navigation";
import { cn } from "@/utils/cn";

export function TableHeading() {
  const { t } = useTranslation("shots");

  return (
    <View className="border-border bg-surface-navigation h-9 flex-row items-center border-b pr-8 pl-5">
      {TABLE_COLUMNS.map((column) => (
        <Fragment key={column}>
          {column === "content" && <View className={COLUMN_CLASSES.frame} />}
          <View className={COLUMN_CLASSES[column]}>
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className={cn(
                "text-[10px] leading-[14px] tracking-normal xl:text-[11px] xl:tracking-[0.8px]",
                isNumericColumn(column) ? "pr-1.5 text-right xl:pr-2.5" : "pl-1.5 xl:pl-2.5",
              )}
            >
              {t(`column.${column}`)}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
