import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

export function InboxSkeleton({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation("common");
  return (
    <Card divided accessible role="progressbar" aria-label={t("loading")} className="mt-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row gap-3 p-3">
          <Skeleton className="size-9 rounded-full" />
          <View className="flex-1 gap-2 pt-1">
            <Skeleton className="h-3.5 w-28" />
            <Skeleton className="h-3.5" />
            <Skeleton className="h-7 w-12.5" />
          </View>
        </View>
      ))}
    </Card>
  );
}
