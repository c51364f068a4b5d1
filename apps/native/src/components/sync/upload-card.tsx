import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChangeCard } from "@/components/sync/change-card";
import { Button } from "@/components/ui/button";
import { useChangeLocation } from "@/hooks/use-change-location";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useImageSource } from "@/hooks/use-images";
import { ApiError } from "@/lib/api/api-error";
import { removeImage } from "@/lib/images/image-actions";
import type { Upload } from "@/lib/images/upload-queue";
import { getAccountData } from "@/lib/sync/account-data";
import { confirmDiscard } from "@/lib/sync/confirm-discard";

export function UploadCard({ upload: { id, projectId, shotId, failure } }: { upload: Upload }) {
  const { t } = useTranslation("sync");
  const location = useChangeLocation(projectId, shotId);
  const source = useImageSource({ projectId, imageId: id, size: "full" });
  const errorMessage = useErrorMessage(failure && new ApiError(failure));

  async function remove(): Promise<void> {
    const account = getAccountData();
    if (account && (await confirmDiscard())) removeImage(account, projectId, id);
  }

  return (
    <ChangeCard
      leading={
        <View className="bg-surface-elevated h-10 w-18 overflow-hidden rounded-md">
          <Image source={source} recyclingKey={id} style={{ flex: 1 }} />
        </View>
      }
      title={t("change.create", { item: t("item.images") })}
      location={location}
      errorMessage={errorMessage}
      actions={
        failure && (
          <>
            <Button
              size="sm"
              variant="tint"
              label={t("unsynced.retry")}
              onPress={() => getAccountData()?.uploads.retry(id)}
            />
            <Button size="sm" variant="secondary" label={t("unsynced.remove")} onPress={remove} />
          </>
        )
      }
    />
  );
}
