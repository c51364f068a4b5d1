import { unparse } from "papaparse";

import type { ExportShot } from "@/lib/exports/export-data";
import { createValueLabels } from "@/lib/exports/value-labels";
import { i18n } from "@/lib/i18n";

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

// A blank scene cell would import as "same scene as the previous row".
const NO_SCENE_MARKER = "—";

// A leading apostrophe keeps a formula as text. Import removes exactly one, so text that already
// has apostrophes there gets one too, as does text that import would read as "no value".
const ESCAPED_TEXT_PATTERN = /^'*[=+\-@\t\r—–/]/;

function escapeText(text: string): string {
  return ESCAPED_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function renderShotCsv(shots: readonly ExportShot[], language: string): string {
  const t = i18n.getFixedT(language, ["film", "exports"]);
  const labels = createValueLabels(language);
  const columns: [header: string, getCell: (shot: ExportShot) => string | number | null][] = [
    [t("field.number"), (shot) => escapeText(shot.number)],
    [t("field.scene"), ({ scene }) => (scene ? escapeText(scene.number) : NO_SCENE_MARKER)],
    [t("exports:column.sceneName"), ({ scene }) => scene && escapeText(scene.name)],
    [t("exports:column.location"), ({ scene }) => scene && escapeText(scene.locationNote)],
    [t("exports:column.timeOfDay"), ({ scene }) => scene && labels.timeOfDay[scene.timeOfDay]],
    [t("field.content"), (shot) => escapeText(shot.content)],
    [t("field.shotSize"), (shot) => labels.size[shot.shotSize]],
    [t("field.movement"), (shot) => labels.movement[shot.movement].toLowerCase()],
    [t("exports:column.focalLength"), (shot) => shot.focalLengthMm],
    [t("field.dialogue"), (shot) => escapeText(shot.dialogue)],
    [t("exports:column.duration"), (shot) => shot.durationSec.toFixed(1)],
    [t("field.status"), (shot) => labels.status[shot.status].toLowerCase()],
    [t("field.takes"), (shot) => shot.takes],
    [t("field.notes"), (shot) => escapeText(shot.notes)],
  ];
  const csv = unparse(
    {
      fields: columns.map(([header]) => header),
      data: shots.map((shot) => columns.map(([, getCell]) => getCell(shot))),
    },
    // Excel splits on semicolons in some locales, which would start a cell inside unquoted text.
    { quotes: (cell: unknown) => typeof cell === "string" && /[;\t]/.test(cell) },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
