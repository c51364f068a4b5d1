import { useTranslation } from "react-i18next";

import { StatusIcon } from "@/components/frame/status-icon";
import { StatusLabel } from "@/components/frame/status-label";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import type { Shot } from "@/lib/api/types";
import { canSetStatus } from "@/lib/shot-entry/status-options";
import { SHOT_STATUSES } from "@/lib/shots/fields";

const SEGMENTS = SHOT_STATUSES.map((status) => ({
  value: status,
  icon: ({ size }: { size?: number }) => <StatusIcon status={status} size={size} />,
}));

export function StatusField({ shot }: { shot: Shot }) {
  const { t } = useTranslation(["shots", "film"]);
  const { canTrack } = usePermissions();
  const { updateShot } = useProjectActions();

  if (!canTrack) {
    return (
      <Card>
        <ListRow
          title={t("field.status")}
          trailing={<StatusLabel status={shot.status} />}
          className="px-3"
        />
      </Card>
    );
  }

  return (
    <SegmentedControl
      label={t("field.status")}
      value={shot.status}
      options={SEGMENTS.map((segment) => ({
        ...segment,
        label: t(`film:status.${segment.value}`),
        disabled: !canSetStatus(shot, segment.value),
      }))}
      onChange={(status) => updateShot(shot.id, { status })}
    />
  );
}
