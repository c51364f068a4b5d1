import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PageColumn } from "@/components/share/share-page-frame";
import { Skeleton } from "@/components/ui/skeleton";

export function SharePageSkeleton() {
  const { t } = useTranslation("share");

  return (
    <PageColumn>
      <View accessible aria-busy aria-label={t("page.loading")} className="gap-5 px-4 pt-7">
        <Skeleton className="h-10 w-56" />
        <Skeleton className="h-11" />
        <View className="gap-2.5 md:flex-row">
          {[0, 1, 2, 3].map((index) => (
            <Skeleton key={index} className="h-64 rounded-xl md:flex-1" />
          ))}
        </View>
      </View>
    </PageColumn>
  );
}
