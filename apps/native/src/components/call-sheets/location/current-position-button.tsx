import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Linking, Platform, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { getCurrentCoordinate } from "@/lib/map/current-position";
import type { Coordinate } from "@/lib/map/map-picker";

export function CurrentPositionButton({ onFound }: { onFound: (coordinate: Coordinate) => void }) {
  const { t } = useTranslation(["callSheets", "common"]);
  const { mutate, data, isPending, isError } = useMutation({
    networkMode: "always",
    mutationFn: getCurrentCoordinate,
    onSuccess: (coordinate) => coordinate && onFound(coordinate),
  });

  const settingsButton = Platform.OS !== "web" && (
    <Button
      label={t("common:openSettings")}
      variant="ghost"
      size="sm"
      onPress={() => Linking.openSettings()}
    />
  );

  return (
    <View className="gap-2" style={{ pointerEvents: "box-none" }}>
      <Button
        label={t("location.useCurrent")}
        icon={IconCurrentLocation}
        variant="secondary"
        size="sm"
        className="self-end border border-input"
        loading={isPending}
        onPress={() => mutate()}
      />
      {data === null && (
        <Notice
          className="border border-input"
          message={t("location.permissionDenied")}
          action={settingsButton}
        />
      )}
      {isError && <Notice className="border border-input" message={t("location.positionFailed")} />}
    </View>
  );
}
