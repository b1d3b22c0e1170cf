import {
  formatCount,
  formatDefectNumber,
  formatInteger,
  OUTCOME_LABELS,
  STATUS_LABELS,
} from "@stringline/domain/labels";
import { formatDate } from "../../dates.js";
import { isLongText } from "../tables.js";
import { TEXT, TONES } from "../theme.js";
import { formatEntryText, formatInspectionName, formatLicences } from "./formats.js";

// A list is `{ title, columns, rows, summariseFrom }`. `summariseFrom(index)` words the rows from `index` on.

function formatDateRange(instants, timeZone) {
  const sortedInstants = instants.toSorted();
  const [first, last] = [sortedInstants[0], sortedInstants.at(-1)].map((instant) =>
    formatDate(instant, timeZone),
  );
  return first === last ? `on ${first}` : `from ${first} to ${last}`;
}

function getInspectionTime({ completedAt, startedAt, scheduledStart }) {
  return completedAt ?? startedAt ?? scheduledStart;
}

export function describeScope({ inspections, site, timeZone }) {
  const isNumbered = inspections.length > 1;
  return {
    title: "Scope",
    columns: [
      isNumbered && { label: "No.", width: 16 },
      { label: "Inspection" },
      { label: "Date", width: 50 },
      { label: "Inspector", width: 140 },
      { label: "Outcome on the day", width: 74 },
    ].filter(Boolean),
    rows: inspections.map((inspection, index) =>
      [
        isNumbered && String(index + 1),
        [formatInspectionName(inspection), !site && inspection.site.name]
          .filter(Boolean)
          .join(", "),
        formatDate(getInspectionTime(inspection), inspection.site.timeZone),
        [inspection.inspector.name, formatLicences(inspection)].filter(Boolean).join(", "),
        OUTCOME_LABELS[inspection.outcome] ?? STATUS_LABELS[inspection.status],
      ].filter(Boolean),
    ),
    summariseFrom(index) {
      const instants = inspections.slice(index).map(getInspectionTime);
      return `${formatCount(instants.length, "inspection")} ${formatDateRange(instants, timeZone)}`;
    },
  };
}

function describeFollowUp({ result, rectification, defects, inspection }) {
  if (result === "monitor")
    return { text: "To be monitored", color: TONES.amber.text, ...TEXT.value };
  if (!rectification)
    return { text: "Failed, not rectified", color: TONES.red.text, ...TEXT.value };
  const date = formatDate(rectification.at, inspection.site.timeZone);
  if (rectification.method === "reinspection") return `Passed re-inspection ${date}`;
  return `Rectified ${date} (${defects.map(({ sequenceNumber }) => formatDefectNumber(sequenceNumber)).join(", ")})`;
}

function describeItem(finding) {
  const text = formatEntryText(finding);
  if (finding.result !== "monitor" || !finding.note) return text;
  const note = isLongText(finding.note)
    ? "See the note in the inspection report."
    : finding.note.replace(/\s+/g, " ");
  return { text: [text, { text: ` · ${note}`, ...TEXT.secondary }] };
}

function groupFindings(findings) {
  const failures = findings.filter(({ result }) => result === "fail");
  return {
    unrectified: failures.filter(({ rectification }) => !rectification),
    monitored: findings.filter(({ result }) => result === "monitor"),
    rectified: failures.filter(({ rectification }) => rectification),
  };
}

function summariseFindings(findings, timeZone) {
  const { unrectified, monitored, rectified } = groupFindings(findings);
  const rectifiedAts = rectified.map(({ rectification }) => rectification.at);
  return [
    unrectified.length > 0 && `${formatCount(unrectified.length, "failure")} not rectified`,
    monitored.length > 0 && `${formatCount(monitored.length, "item")} to be monitored`,
    rectified.length > 0 &&
      `${formatCount(rectified.length, "failure")} rectified ${formatDateRange(rectifiedAts, timeZone)}`,
  ]
    .filter(Boolean)
    .join(", and ");
}

/** What still needs attention comes first, so that it is the last to leave the page. */
export function describeFindings({ inspections, timeZone }, findings) {
  const isNumbered = inspections.length > 1;
  const orderedFindings = Object.values(groupFindings(findings)).flat();
  return {
    title: "Failed and monitored items",
    columns: [
      { label: "Item" },
      isNumbered && { label: "Inspection", width: 40 },
      { label: "Follow-up", width: 134 },
    ].filter(Boolean),
    rows: orderedFindings.map((finding) =>
      [
        describeItem(finding),
        isNumbered && `No. ${formatInteger(inspections.indexOf(finding.inspection) + 1)}`,
        describeFollowUp(finding),
      ].filter(Boolean),
    ),
    summariseFrom: (index) => summariseFindings(orderedFindings.slice(index), timeZone),
  };
}
