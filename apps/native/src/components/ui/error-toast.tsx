import { useAtom } from "jotai";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { Notice } from "@/components/ui/notice";
import { errorToastAtom, overlayStore } from "@/lib/overlays";
import { haptics } from "@/utils/haptics";

export const ERROR_TOAST_TIMEOUT_MS = 5000;

/** Draws the error toast of iOS above every sheet. Other platforms never set its atom. */
export function ErrorToastHost() {
  const [toast, setToast] = useAtom(errorToastAtom, { store: overlayStore });
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    haptics.warning();
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timeout = setTimeout(() => setToast(null), ERROR_TOAST_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  if (!toast) return null;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <View
        className="pointer-events-none w-full max-w-120 self-center px-3"
        style={{ paddingTop: insets.top + 8 }}
      >
        <Notice
          variant="error"
          message={toast.title}
          className="border-destructive/40 bg-surface-elevated border"
        />
      </View>
    </FullWindowOverlay>
  );
}
