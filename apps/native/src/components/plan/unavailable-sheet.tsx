import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";

import { EmptyState } from "@/components/ui/empty-state";
import { SheetScreen } from "@/components/ui/sheet-screen";

/** Replaces an editor whose row is gone, or that the user's role cannot use. */
export function UnavailableSheet({ reason }: { reason: string }) {
  return (
    <SheetScreen title="">
      <EmptyState icon={IconInfoCircle} title={reason} />
    </SheetScreen>
  );
}
