import type { AspectRatio, ShotStatus } from "@/lib/api/types";
import { type Html, html } from "@/lib/documents/html";
import { renderPrintDocument } from "@/lib/documents/print-document";
import { renderPrintFrame } from "@/lib/documents/print-frame";
import { renderPrintIcon } from "@/lib/documents/print-icon";
import {
  type ExportData,
  type ExportShot,
  groupSceneRuns,
  type SceneRun,
} from "@/lib/exports/export-data";
import { formatExportSummary } from "@/lib/exports/labels";
import type { Thumbnails } from "@/lib/exports/thumbnails";
import { createValueLabels, type ValueLabels } from "@/lib/exports/value-labels";
import { formatDate } from "@/lib/format/date";
import { formatDuration, formatRuntime, formatSceneDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import { formatSceneDetail, formatSceneTitle } from "@/lib/format/scene";
import { parseAspectRatio } from "@/lib/frame/aspect-ratio";
import { i18n } from "@/lib/i18n";
import { calculateTotals } from "@/lib/shots/totals";

// Longer dialogue and notes take the full width. In the content column they could outgrow a page.
const MAX_INLINE_DETAILS_LENGTH = 160;

const CIRCLE = "M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0";
const STATUS_ICON_PATHS: Record<ShotStatus, string> = {
  draft: CIRCLE,
  ready: `${CIRCLE}M11 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0`,
  shot: `${CIRCLE}M9 12l2 2l4-4`,
  dropped: `${CIRCLE}M5.7 5.7l12.6 12.6`,
};

const STYLES = `
  th, td { padding-left: 5px; padding-right: 5px; }
  th { white-space: nowrap; }
  td { padding-top: 4px; padding-bottom: 4px; }
  .continued td { border-bottom: 0; }
  .continued, .scene { break-after: avoid; }
  .scene td { padding-top: 5px; padding-bottom: 5px; background: var(--fill); }
  .scene strong + span { margin-left: 8px; }
  .value { font-family: var(--mono); font-size: 10.5px; }
  .dialogue { font-style: italic; }
  .notes { font-size: 10px; }
  .status { font-size: 11px; font-weight: 600; white-space: nowrap; }
  .status-draft .icon { stroke-dasharray: 2 5; }
  .dropped .content { color: var(--muted); text-decoration: line-through; }
`;

type RowOptions = { aspectRatio: AspectRatio; thumbnails: Thumbnails; labels: ValueLabels };

function renderHeaderRow(aspectRatio: AspectRatio, language: string): Html {
  const t = i18n.getFixedT(language, ["exports", "film"]);
  const frameWidth = parseAspectRatio(aspectRatio) > 1 ? 14 : 9;
  return html`<tr>
    <th style="width: 6%">#</th>
    <th style="width: ${frameWidth}%">${t("column.frame")}</th>
    <th>${t("column.contentAndDialogue")}</th>
    <th style="width: 7.5%">${t("film:shortField.shotSize")}</th>
    <th style="width: 9.5%">${t("column.movement")}</th>
    <th style="width: 7%" class="right">${t("film:shortField.focalLength")}</th>
    <th style="width: 8%" class="right">${t("column.shortDuration")}</th>
    <th style="width: 7.5%" class="right">${t("film:field.takes")}</th>
    <th style="width: 11%">${t("film:field.status")}</th>
  </tr>`;
}

function renderSceneRow({ scene, shots }: SceneRun, language: string): Html {
  return html`<tr class="scene">
    <td colspan="5">
      <strong>${formatSceneTitle(scene, language)}</strong
      ><span class="muted">${scene && formatSceneDetail(scene, language)}</span>
    </td>
    <td colspan="2" class="value right">
      <strong>${formatSceneDuration(calculateTotals(shots).durationSec)}</strong>
    </td>
    <td colspan="2"></td>
  </tr>`;
}

/** Whitespace inside the element is printed, so `text` is its only content. */
function renderText(className: string, text: string): Html {
  return html`<p class="multiline ${className}">${text}</p>`;
}

function renderShotRow(shot: ExportShot, { aspectRatio, thumbnails, labels }: RowOptions): Html {
  const imageUri = thumbnails.get(shot.id) ?? null;
  const details = [
    shot.dialogue && renderText("dialogue muted", labels.quoteDialogue(shot.dialogue)),
    shot.notes && renderText("notes muted", shot.notes),
  ];
  const hasLongDetails = shot.dialogue.length + shot.notes.length > MAX_INLINE_DETAILS_LENGTH;
  const detailsRow =
    hasLongDetails &&
    html`<tr>
      <td></td>
      <td colspan="8">${details}</td>
    </tr>`;

  return html`<tr class="${shot.status} ${hasLongDetails && "continued"}">
      <td class="mono"><strong>${shot.number}</strong></td>
      <td>${renderPrintFrame({ imageUri, shotSize: shot.shotSize, aspectRatio })}</td>
      <td>
        ${renderText(shot.content ? "content" : "content muted", shot.content || labels.untitledShot)}
        ${!hasLongDetails && details}
      </td>
      <td class="value">${labels.size[shot.shotSize]}</td>
      <td class="value">${labels.movement[shot.movement]}</td>
      <td class="value right">${formatFocalLength(shot.focalLengthMm) || "–"}</td>
      <td class="value right">${formatDuration(shot.durationSec)}</td>
      <td class="value right">${shot.takes || "–"}</td>
      <td class="status status-${shot.status}" style="color: var(--${shot.status})">
        ${renderPrintIcon(STATUS_ICON_PATHS[shot.status])} ${labels.status[shot.status]}
      </td>
    </tr>
    ${detailsRow}`;
}

type DocumentOptions = { thumbnails: Thumbnails; language: string; exportedAt: Date };

export function renderShotListDocument(
  data: ExportData,
  { thumbnails, language, exportedAt }: DocumentOptions,
): string {
  const t = i18n.getFixedT(language, ["exports", "film", "common"]);
  const { aspectRatio } = data.project;
  const options = { aspectRatio, thumbnails, labels: createValueLabels(language) };
  const hasScenes = data.shots.some((shot) => shot.scene);
  const rows = groupSceneRuns(data.shots).map((run) => [
    hasScenes && renderSceneRow(run, language),
    run.shots.map((shot) => renderShotRow(shot, options)),
  ]);

  return renderPrintDocument({
    language,
    kind: t("common:navigation.shotList"),
    title: data.project.title,
    summary: html`${t("film:runtime")}
      <span class="mono">${formatRuntime(calculateTotals(data.shots).durationSec)}</span>`,
    detail: formatExportSummary(data, language),
    issueNote: t("exportedOn", { date: formatDate(exportedAt.toISOString(), language) }),
    styles: STYLES,
    body: html`<table>
      <thead>
        ${renderHeaderRow(aspectRatio, language)}
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`,
  });
}
