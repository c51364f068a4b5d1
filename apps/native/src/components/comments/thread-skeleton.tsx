import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";

export function ThreadSkeleton() {
  const { t } = useTranslation("common");
  return (
    <View accessible role="progressbar" aria-label={t("loading")} className="flex-1 gap-5 p-4">
      {["w-4/5", "w-3/5", "w-2/3"].map((widthClassName) => (
        <View key={widthClassName} className="flex-row gap-2.5">
          <Skeleton className="size-8 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3 w-28" />
            <Skeleton className={`h-3.5 ${widthClassName}`} />
          </View>
        </View>
      ))}
    </View>
  );
}
