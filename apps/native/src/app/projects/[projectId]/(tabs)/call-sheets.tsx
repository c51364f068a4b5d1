import { CallSheetList } from "@/components/call-sheets/list/call-sheet-list";

export default function CallSheetsScreen() {
  return <CallSheetList />;
}
