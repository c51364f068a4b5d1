import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export default function NotFoundScreen() {
  const { t } = useTranslation("common");
  const router = useRouter();

  return (
    <Screen edges={["top", "bottom"]}>
      <EmptyState
        icon={IconMovieOff}
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={<Button label={t("notFound.action")} onPress={() => router.dismissTo("/")} />}
      />
    </Screen>
  );
}
