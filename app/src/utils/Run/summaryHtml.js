import { listChecklistEntries, needsFollowUp } from "@stringline/domain/checklist";
import { RESULTS } from "@stringline/domain/enums";
import { html } from "@stringline/domain/html";
import { formatCount, OUTCOME_LABELS, RESULT_LABELS } from "@stringline/domain/labels";
import { formatReading } from "@stringline/domain/measurement";
import { colours, TONE_BY_VALUE, tones } from "../../styles/tokens";
import { formatDate, formatTime } from "../Date/dates";
import { formatSiteLine } from "../Sites/formatSiteLine";

// Each finding takes two lines at most, so that this many fit on one A4 page.
const MAX_FINDINGS = 12;
const MAX_LINE_LENGTH = 95;

const STYLES = html`@page { margin: 36px } body { font: 11px/1.4 -apple-system, Roboto, sans-serif;
color: ${colours.text}; margin: 0; -webkit-print-color-adjust: exact } h1 { font-size: 22px; margin:
2px 0 10px } h2 { font-size: 13px; margin: 14px 0 2px } p { margin: 0 } table { width: 100%;
border-collapse: collapse } td { padding: 4px 6px 4px 0; border-bottom: 1px solid
${colours.divider}; vertical-align: top } .muted { color: ${colours.secondaryText} } .box { padding:
8px; border-radius: 8px; text-align: center; flex: 1 } .boxes { display: flex; gap: 8px; margin:
12px 0 }`;

function truncateLine(text) {
  const characters = [...text.replace(/\s+/g, " ")];
  return characters.length > MAX_LINE_LENGTH
    ? `${characters.slice(0, MAX_LINE_LENGTH).join("")}…`
    : characters.join("");
}

function renderBox(toneName, content) {
  const { text, tint } = tones[toneName];
  return html`<p class="box" style="color: ${text}; background: ${tint}">${content}</p>`;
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
  return html`<tr>
    <td>${number}</td>
    <td>
      <b>${truncateLine(item.text)}</b>
      <p class="muted">${truncateLine(details.filter(Boolean).join(" · "))}</p>
    </td>
    <td style="color: ${tones[TONE_BY_VALUE[result]].text}"><b>${RESULT_LABELS[result]}</b></td>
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
  return String(
    html`<!doctype html>
      <html lang="en-AU">
        <head>
          <meta charset="utf-8" />
          <title>${template.name} summary</title>
          ${html`<style>
            ${STYLES}
          </style>`}
        </head>
        <body>
          <p class="muted">${truncateLine(organisation.name)}</p>
          <h1>${truncateLine(template.name)}: site summary</h1>
          ${renderBox("amber", html`<b>This is not an issued report.</b> It was made on site, has not been approved, and is not a certificate.`)}
          <h2>Inspection</h2>
          <table>
            ${details.map(
              ([label, value]) =>
                html`<tr>
                  <td class="muted">${label}</td>
                  <td><b>${truncateLine(value)}</b></td>
                </tr>`,
            )}
          </table>
          <div class="boxes">
            ${RESULTS.map((result) => renderBox(TONE_BY_VALUE[result], html`<b>${counts[result]}</b> ${RESULT_LABELS[result]}`))}
          </div>
          <h2>
            ${findings.length > 0 ? "Failed and monitored items" : "No item failed or needs monitoring"}
          </h2>
          <table>
            ${findings.slice(0, MAX_FINDINGS).map((entry) => renderFinding(runState, entry))}
          </table>
          <p class="muted">
            ${omittedCount > 0 ? `${formatCount(omittedCount, "more item")} will be in the full report.` : ""}
          </p>
        </body>
      </html>`,
  );
}
