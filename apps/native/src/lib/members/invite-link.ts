import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

import { i18n } from "@/lib/i18n";
import { toast } from "@/lib/toast";

/** Most desktop browsers have no share sheet, so the web client only copies. */
export const CAN_SHARE_LINK = Platform.OS !== "web";

export async function copyInviteLink(url: string): Promise<void> {
  await setStringAsync(url);
  toast.success(i18n.t("sent.copied", { ns: "members" }));
}

export async function shareInviteLink(url: string): Promise<void> {
  // Android ignores `url`.
  await Share.share(Platform.OS === "ios" ? { url } : { message: url });
}
