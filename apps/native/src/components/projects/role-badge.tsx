import IconChecks from "@tabler/icons-react-native/IconChecks";
import IconCrown from "@tabler/icons-react-native/IconCrown";
import IconEye from "@tabler/icons-react-native/IconEye";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";

export const ROLE_ICONS = {
  owner: IconCrown,
  editor: IconPencil,
  status: IconChecks,
  viewer: IconEye,
};

export function RoleBadge({ role }: { role: keyof typeof ROLE_ICONS }) {
  const { t } = useTranslation("film");
  return <Badge label={t(`role.${role}`)} icon={ROLE_ICONS[role]} />;
}
