import { formatTimeZone } from "@/lib/call-sheets/format";
import type { CallSheetData } from "@/lib/call-sheets/pdf/call-sheet-data";
import { renderOverview } from "@/lib/call-sheets/pdf/overview";
import { CALL_SHEET_STYLES } from "@/lib/call-sheets/pdf/styles";
import { renderCrewTable, renderSceneTable } from "@/lib/call-sheets/pdf/tables";
import { type Html, html } from "@/lib/documents/html";
import { renderPrintDocument } from "@/lib/documents/print-document";
import { renderPrintFrame } from "@/lib/documents/print-frame";
import { formatInstant, formatWallClockDate } from "@/lib/format/date";
import { i18n } from "@/lib/i18n";

export type CallSheetDocument = CallSheetData & {
  language: string;
  issuedAt: Date;
  /** Data URIs by shot id. Any other shot gets its framing diagram. */
  imageUris: ReadonlyMap<string, string | null>;
};

function renderShots(document: CallSheetDocument): Html {
  const { project, shots, omittedShotCount, imageUris, language } = document;
  const t = i18n.getFixedT(language, ["callSheets", "film"]);
  const figures = shots.map(({ id, number, shotSize }) => {
    const imageUri = imageUris.get(id) ?? null;
    return html`<figure>
      ${renderPrintFrame({ imageUri, shotSize, aspectRatio: project.aspectRatio })}
      <figcaption class="mono"><strong>${number}</strong> ${t(`film:size.${shotSize}`)}</figcaption>
    </figure>`;
  });

  return html`<h2>${t("pdf.dayShots")}</h2>
    <div class="shots">${figures}</div>
    ${omittedShotCount > 0 && html`<p class="muted">${t("pdf.moreShots", { count: omittedShotCount })}</p>`}`;
}

function formatIssueNote({ conditions, issuedAt, language }: CallSheetDocument): string {
  const t = i18n.getFixedT(language, "callSheets");
  const { timeZone } = conditions;
  const issueText = t("pdf.issued", { time: formatInstant(issuedAt, language) });
  if (!timeZone) return issueText;
  return `${issueText} · ${t("pdf.timeZoneNote", { timeZone: formatTimeZone(timeZone) })}`;
}

export function renderCallSheetDocument(document: CallSheetDocument): string {
  const { project, day, dayIndex, dayCount, sheet, scenes, crew, shots, language } = document;
  const t = i18n.getFixedT(language, "callSheets");
  const position = t("pdf.dayPosition", { number: dayIndex + 1, total: dayCount });
  const notes = sheet.notes.trim();

  return renderPrintDocument({
    language,
    kind: t("kind"),
    title: project.title,
    summary: day.date
      ? formatWallClockDate(day.date, language, "long")
      : i18n.getFixedT(language, "plan")("day.noDate"),
    detail: day.label ? `${day.label} · ${position}` : position,
    issueNote: formatIssueNote(document),
    styles: CALL_SHEET_STYLES,
    body: [
      renderOverview(document, t),
      scenes.length > 0 && renderSceneTable(scenes, language),
      crew.length > 0 && renderCrewTable(crew, language),
      notes !== "" && [html`<h2>${t("notes")}</h2>`, html`<p class="notes multiline">${notes}</p>`],
      shots.length > 0 && renderShots(document),
    ],
  });
}
