import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { ShotListFooter } from "@/components/shot-list/shot-list-footer";
import { ShotRows } from "@/components/shot-list/shot-rows";
import { ShotTable } from "@/components/shot-table/shot-table";
import { Screen } from "@/components/ui/screen";
import { useIsWide } from "@/hooks/use-is-wide";
import { activeCellAtom } from "@/lib/shot-table/active-cell";

export function ShotList() {
  const isTable = useIsWide();
  const setActiveCell = useSetAtom(activeCellAtom);

  // The atoms belong to the account, so they would outlive this screen and its layout.
  useEffect(() => () => setActiveCell(null), [isTable, setActiveCell]);

  return (
    <Screen>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        {isTable ? <ShotTable /> : <ShotRows />}
        <ShotListFooter isTable={isTable} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
