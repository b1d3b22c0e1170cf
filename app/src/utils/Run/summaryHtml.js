import { listChecklistEntries, needsFollowUp } from "@stringline/domain/checklist";
import { RESULTS } from "@stringline/domain/enums";
import { html } from "@stringline/domain/html";
import { formatCount, OUTCOME_LABELS, RESULT_LABELS } from "@stringline/domain/labels";
import { formatReading } from "@stringline/domain/measurement";
import { colours, TONE_BY_VALUE, tones } from "../../styles/tokens";
import { formatDate, formatTime } from "../Date/dates";
import { formatSiteLine } from "../Sites/formatSiteLine";

/** No line wraps, so this many findings fit on one page of 595 by 842 points. */
const MAX_FINDINGS = 10;

// prettier-ignore
const STYLE_SHEET = html`<style>
  @page { margin: 0 }
  body { margin: 0; padding: 36px; font: 11px/1.4 -apple-system, Roboto, sans-serif; color: ${colours.text}; -webkit-print-color-adjust: exact }
  h1, p, td { margin: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  h1 { font-size: 22px }
  h2 { margin: 12px 0 2px; font-size: 13px }
  table { width: 100%; table-layout: fixed; border-collapse: collapse }
  td { padding: 4px 6px 4px 0; border-bottom: 1px solid ${colours.divider}; vertical-align: top }
  .muted { color: ${colours.secondaryText} }
  .boxes { display: flex; gap: 8px; margin: 10px 0 }
  .box { flex: 1; padding: 8px; border-radius: 8px; text-align: center; white-space: normal }
</style>`;

function renderBox(toneName, content) {
  const { text, tint } = tones[toneName];
  return html`<p class="box" style="color: ${text}; background: ${tint}">${content}</p>`;
}

function renderDetail([label, value]) {
  return html`<tr>
    <td class="muted" width="80">${label}</td>
    <td><b>${value}</b></td>
  </tr>`;
}

function renderFinding(runState, entry) {
  const { item, number, instance } = entry;
  const { result, note, measuredValue, retestValue, defects } = runState.getEntryState(entry);
  const details = [
    runState.isFixed(entry) && "Fixed",
    instance?.name,
    item.measurement && measuredValue && formatReading(item.measurement, measuredValue),
    item.measurement && retestValue && `Retest ${formatReading(item.measurement, retestValue)}`,
    note || defects[0]?.title,
  ];
  const resultColour = tones[TONE_BY_VALUE[result]].text;
  return html`<tr>
    <td width="28">${number}</td>
    <td>
      <p><b>${item.text}</b></p>
      <p class="muted">${details.filter(Boolean).join(" · ")}</p>
    </td>
    <td width="46" style="color: ${resultColour}"><b>${RESULT_LABELS[result]}</b></td>
  </tr>`;
}

/** A one-page summary of a completed inspection, made on the phone and marked as not a report. */
export function createSummaryHtml({ runState, template, organisation, site, inspectorName }) {
  const { inspection } = runState;
  const { completedAt, outcome, declaration } = inspection;
  const entries = listChecklistEntries(template, inspection);
  const counts = runState.countResults(entries);
  const findings = entries.filter(({ key }) => needsFollowUp(runState.resultsByKey.get(key)));
  const details = [
    ["Site", formatSiteLine(site)],
    [
      "Completed",
      `${formatDate(completedAt, site?.timeZone)}, ${formatTime(completedAt, site?.timeZone)}`,
    ],
    ["Inspector", inspectorName],
    ["Licence", declaration?.licenceNumber],
    ["Outcome", OUTCOME_LABELS[outcome]],
  ].filter(([, value]) => value);
  const omittedCount = findings.length - MAX_FINDINGS;
  const omissionNote =
    omittedCount > 0 ? `${formatCount(omittedCount, "more item")} will be in the full report.` : "";
  const warning = html`<b>This is not an issued report.</b> It has not been approved, and is not a
    certificate.`;
  const countBoxes = RESULTS.map((result) =>
    renderBox(TONE_BY_VALUE[result], html`<b>${counts[result]}</b> ${RESULT_LABELS[result]}`),
  );
  const findingRows = findings
    .slice(0, MAX_FINDINGS)
    .map((entry) => renderFinding(runState, entry));
  return String(
    html`<!doctype html>
      <html lang="en-AU">
        <head>
          <meta charset="utf-8" />
          <title>${template.name} summary</title>
          ${STYLE_SHEET}
        </head>
        <body>
          <p class="muted">${organisation.name}</p>
          <h1>${template.name}: site summary</h1>
          <div class="boxes">${renderBox("amber", warning)}</div>
          <table>
            ${details.map(renderDetail)}
          </table>
          <div class="boxes">${countBoxes}</div>
          <h2>
            ${findings.length > 0 ? "Failed and monitored items" : "No item failed or needs monitoring"}
          </h2>
          <table>
            ${findingRows}
          </table>
          <p class="muted">${omissionNote}</p>
        </body>
      </html>`,
  );
}
