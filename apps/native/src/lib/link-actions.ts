import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

import { i18n } from "@/lib/i18n";
import { toast } from "@/lib/toast";

/** Most desktop browsers have no share sheet, so the web client only copies. */
export const CAN_SHARE_LINK = Platform.OS !== "web";

export async function copyLink(url: string): Promise<void> {
  if (await setStringAsync(url)) toast.success(i18n.t("copied", { ns: "share" }));
}

export async function shareLink(url: string): Promise<void> {
  // Android ignores `url`.
  await Share.share(Platform.OS === "ios" ? { url } : { message: url });
}
