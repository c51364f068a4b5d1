import { useTranslation } from "react-i18next";

import { TabStack } from "@/components/navigation/tab-stack";

export default function MeLayout() {
  const { t } = useTranslation("common");
  return <TabStack title={t("navigation.me")} />;
}
