import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";

export function BackButton() {
  const { t } = useTranslation("common");
  const router = useRouter();
  // dismiss() pops the stack, where back() would first step through the tab history.
  const leaveScreen = () => (router.canDismiss() ? router.dismiss() : router.replace("/"));

  return <IconButton icon={IconChevronLeft} label={t("back")} onPress={leaveScreen} />;
}
