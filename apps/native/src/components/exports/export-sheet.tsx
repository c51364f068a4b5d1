import IconFileExport from "@tabler/icons-react-native/IconFileExport";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ExportFooter } from "@/components/exports/export-footer";
import { FormatPicker } from "@/components/exports/format-picker";
import { LongImageCanvas } from "@/components/exports/long-image-canvas";
import { LongImageParts } from "@/components/exports/long-image-parts";
import { ScopePicker } from "@/components/exports/scope-picker";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { useExport } from "@/hooks/use-export";
import { useShotIds } from "@/hooks/use-shots";
import type { ExportFormat, ExportScope } from "@/lib/exports/export-data";

export function ExportSheet() {
  const { t } = useTranslation(["exports", "common"]);
  const hasShots = useShotIds().length > 0;
  const [format, setFormat] = useState<ExportFormat>("pdf");
  const [scope, setScope] = useState<ExportScope>({ kind: "all" });
  const exportState = useExport();
  const { progress, pendingCapture, imageFiles, resetExport } = exportState;
  const title = t("common:navigation.export");

  if (!hasShots) {
    return (
      <SheetScreen title={title}>
        <EmptyState icon={IconFileExport} title={t("emptyTitle")} message={t("emptyMessage")} />
      </SheetScreen>
    );
  }
  if (imageFiles.length > 0) {
    return (
      <SheetScreen
        title={t("image.title")}
        footer={<Button label={t("common:done")} variant="secondary" onPress={resetExport} />}
      >
        <LongImageParts files={imageFiles} />
      </SheetScreen>
    );
  }
  return (
    <SheetScreen
      title={title}
      footer={<ExportFooter format={format} scope={scope} exportState={exportState} />}
    >
      <FormatPicker value={format} disabled={progress !== null} onChange={setFormat} />
      <ScopePicker value={scope} disabled={progress !== null} onChange={setScope} />
      {pendingCapture && (
        <LongImageCanvas key={pendingCapture.part.partNumber} {...pendingCapture} />
      )}
    </SheetScreen>
  );
}
