import { Alert } from "react-native";

import { i18n } from "@/lib/i18n";
import type { ConfirmOptions } from "@/lib/overlays";

/** Shows the system alert and resolves to whether the user confirmed. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      options.title,
      options.message,
      [
        {
          text: options.cancelLabel ?? i18n.t("cancel", { ns: "common" }),
          style: "cancel",
          onPress: () => resolve(false),
        },
        {
          text: options.confirmLabel,
          style: options.destructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
