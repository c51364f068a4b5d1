import IconBan from "@tabler/icons-react-native/IconBan";
import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import IconCircleDashed from "@tabler/icons-react-native/IconCircleDashed";
import IconCircleDot from "@tabler/icons-react-native/IconCircleDot";

import type { ShotStatus } from "@/lib/api/types";
import { colors } from "@/lib/theme";

const STATUS_ICONS = {
  draft: IconCircleDashed,
  ready: IconCircleDot,
  shot: IconCircleCheckFilled,
  dropped: IconBan,
};

interface StatusIconProps {
  status: ShotStatus;
  size?: number;
}

export function StatusIcon({ status, size = 20 }: StatusIconProps) {
  const Icon = STATUS_ICONS[status];
  return <Icon size={size} color={colors.status[status]} />;
}
