import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { COVER_CLASS_NAME } from "@/components/projects/project-card";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

const CARD_OPACITIES = [1, 0.7, 0.4];

export function ProjectsSkeleton() {
  const { t } = useTranslation("projects");

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      className="gap-3 p-1.5 md:flex-row"
    >
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} className="md:flex-1" style={{ opacity }}>
          <Skeleton className={`${COVER_CLASS_NAME} rounded-none`} />
          <View className="gap-2.5 p-3.5">
            <View className="flex-row justify-between">
              <Skeleton className="h-5 w-2/5" />
              <Skeleton className="h-5 w-1/5" />
            </View>
            <View className="flex-row items-center gap-3">
              <Skeleton className="h-3 w-24" />
              <Skeleton className="h-1 flex-1" />
              <Skeleton className="h-3 w-14" />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}
