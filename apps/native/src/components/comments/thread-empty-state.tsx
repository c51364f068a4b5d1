import IconMessages from "@tabler/icons-react-native/IconMessages";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";

export function ThreadEmptyState({ isShotThread }: { isShotThread: boolean }) {
  const { t } = useTranslation("comments");
  // It scrolls because the keyboard can leave less height than it needs.
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={IconMessages}
        title={t("empty.title")}
        message={t(isShotThread ? "empty.shot" : "empty.project")}
      />
    </ScrollView>
  );
}
