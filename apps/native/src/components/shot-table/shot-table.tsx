import { ReorderableShots } from "@/components/shot-list/reorderable-shots";
import { ShotListEmpty } from "@/components/shot-list/shot-list-empty";
import { ShotListTitle } from "@/components/shot-list/shot-list-title";
import { TableHeading } from "@/components/shot-table/table-heading";
import { TableRow } from "@/components/shot-table/table-row";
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
  const items = useListItems({ hasSceneHeaders: false });

  return (
    <>
      <ShotListTitle />
      <TableHeading />
      {items.length === 0 ? (
        <ShotListEmpty />
      ) : (
        <ReorderableShots items={items} getItemHeight={getItemHeight} renderRow={renderRow} />
      )}
    </>
  );
}
