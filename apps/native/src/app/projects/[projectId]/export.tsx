import { ExportSheet } from "@/components/exports/export-sheet";

export default function ExportScreen() {
  return <ExportSheet />;
}
