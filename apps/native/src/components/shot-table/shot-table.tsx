import { useTranslation } from "react-i18next";

import { ProjectTimeline } from "@/components/board/project-timeline";
import { ReorderableShots } from "@/components/shot-list/reorderable-shots";
import { ShotListEmpty } from "@/components/shot-list/shot-list-empty";
import { TableHeading } from "@/components/shot-table/table-heading";
import { TableRow } from "@/components/shot-table/table-row";
import { ScreenTitle } from "@/components/ui/screen-title";
import { useListItems } from "@/hooks/use-list-items";
import type { ShotListItem } from "@/lib/shot-list/list-items";

function getItemHeight(): number {
  return 48;
}

function renderRow(item: ShotListItem, height: number) {
  return <TableRow shotId={item.shotId} height={height} isSceneStart={item.isSceneStart} />;
}

/** The Shot List from tablet width up: nine columns, edited in place. */
export function ShotTable() {
  const { t } = useTranslation("shots");
  const items = useListItems({ hasSceneHeaders: false });

  return (
    <>
      <ScreenTitle
        title={t("title")}
        className="px-6"
        accessory={items.length > 0 && <ProjectTimeline className="w-56 xl:w-96" />}
      />
      <TableHeading />
      {items.length === 0 ? (
        <ShotListEmpty />
      ) : (
        <ReorderableShots items={items} getItemHeight={getItemHeight} renderRow={renderRow} />
      )}
    </>
  );
}
