import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { Button } from "@/components/ui/button";
import { usePushPermission } from "@/hooks/use-push-permission";

/** The next step toward receiving pushes, or nothing when there is none. */
export function PermissionButton() {
  const { t } = useTranslation(["inbox", "common"]);
  const { permission, requestPermission } = usePushPermission();

  if (permission === "undetermined") {
    return <Button label={t("push.enable")} size="sm" onPress={requestPermission} />;
  }
  // A page cannot open the browser's settings.
  if (permission === "denied" && Platform.OS !== "web") {
    return (
      <Button
        label={t("common:openSettings")}
        size="sm"
        variant="secondary"
        onPress={() => Linking.openSettings()}
      />
    );
  }
  return null;
}
