import IconListNumbers from "@tabler/icons-react-native/IconListNumbers";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useProjectId } from "@/hooks/use-project";

export function ShotNumbersCard() {
  const { t } = useTranslation("common");
  const router = useRouter();
  const projectId = useProjectId();

  return (
    <Card>
      <ListRow
        chevron
        title={t("navigation.shotNumbers")}
        icon={IconListNumbers}
        onPress={() => router.push(`/projects/${projectId}/shot-numbers`)}
      />
    </Card>
  );
}
