import type { CallSheetData } from "@/lib/call-sheets/pdf/call-sheet-data";
import { type Html, html } from "@/lib/documents/html";
import { formatSceneDuration } from "@/lib/format/duration";
import { formatSceneName } from "@/lib/format/scene";
import { i18n } from "@/lib/i18n";

export function renderSceneTable(scenes: CallSheetData["scenes"], language: string): Html {
  const t = i18n.getFixedT(language, ["callSheets", "plan", "film"]);
  const rows = scenes.map(
    (scene) =>
      html`<tr>
        <td>
          <span class="scene-number">${scene.number}</span>
          <strong>${formatSceneName(scene, language)}</strong>
        </td>
        <td>${scene.locationNote}</td>
        <td>${t(`film:timeOfDay.${scene.timeOfDay}`)}</td>
        <td class="mono right">${scene.totals.shotCount}</td>
        <td class="mono right">${formatSceneDuration(scene.totals.durationSec)}</td>
      </tr>`,
  );

  return html`<h2>${t("scenes")}</h2>
    <table>
      <thead>
        <tr>
          <th style="width: 31%">${t("pdf.scene")}</th>
          <th style="width: 31%">${t("plan:scene.location")}</th>
          <th style="width: 15%">${t("plan:scene.timeOfDay")}</th>
          <th style="width: 9%" class="right">${t("pdf.shots")}</th>
          <th class="right">${t("film:field.duration")}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
}

export function renderCrewTable(crew: CallSheetData["crew"], language: string): Html {
  const t = i18n.getFixedT(language, "callSheets");
  const hasPhones = crew.some(({ phone }) => phone !== "");
  const rows = crew.map(
    ({ name, role, phone, callTime }) =>
      html`<tr>
        <td><strong>${name}</strong></td>
        <td>${role}</td>
        ${hasPhones && html`<td class="mono">${phone}</td>`}
        <td class="mono right call-time">${callTime}</td>
      </tr>`,
  );

  return html`<h2>${t("pdf.crewCalls")}</h2>
    <table>
      <thead>
        <tr>
          <th style="width: 31%">${t("crew.name")}</th>
          <th>${t("crew.role")}</th>
          ${hasPhones && html`<th style="width: 24%">${t("crew.phone")}</th>`}
          <th style="width: 14%" class="right">${t("crew.callTime")}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
}
