import { useTranslation } from "react-i18next";

import { ProjectTimeline } from "@/components/board/project-timeline";
import { ReorderableShots } from "@/components/shot-list/reorderable-shots";
import { ShotListEmpty } from "@/components/shot-list/shot-list-empty";
import { TableHeading } from "@/components/shot-table/table-heading";
import { TableRow } from "@/components/shot-table/table-row";
import { ScreenTitle } from "@/components/ui/screen-title";
import { useHasShots } from "@/hooks/use-shots";
import type { ShotListItem } from "@/lib/shot-list/list-items";

// Equal to COLUMN_CLASSES.handle.
const DRAG_HANDLE_WIDTH = 20;

function getItemHeight(): number {
  return 48;
}

function renderRow(item: ShotListItem) {
  return <TableRow shotId={item.shotId} isSceneStart={item.isSceneStart} />;
}

/** The Shot List from tablet width up: nine columns, edited in place. */
export function ShotTable() {
  const { t } = useTranslation("shots");
  const hasShots = useHasShots();

  return (
    <>
      <ScreenTitle
        title={t("title")}
        className="px-6"
        accessory={hasShots && <ProjectTimeline className="w-56 xl:w-96" />}
      />
      <TableHeading />
      {hasShots ? (
        <ReorderableShots
          hasSceneHeaders={false}
          dragHandleWidth={DRAG_HANDLE_WIDTH}
          getItemHeight={getItemHeight}
          renderRow={renderRow}
        />
      ) : (
        <ShotListEmpty />
      )}
    </>
  );
}
