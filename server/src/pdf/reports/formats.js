import { formatDefectNumber, formatReportNumber, STATUS_LABELS } from "@stringline/domain/labels";
import { DAY_MS } from "@stringline/domain/limits";
import {
  formatDate,
  formatDateTime,
  formatInZone,
  formatLocalTime,
  formatZone,
  toCalendarDate,
} from "../../dates.js";

export const EMPTY_CELL = "–";

export function countCalendarDays(fromInstant, toInstant, timeZone) {
  const [from, to] = [fromInstant, toInstant].map((instant) =>
    Date.parse(toCalendarDate(instant, timeZone)),
  );
  return Math.max(0, (to - from) / DAY_MS);
}

/** "12 Jan 2027, 9:17–10:20 am AEDT" */
export function formatPeriod(startedAt, completedAt, timeZone) {
  if (!completedAt) return `Started ${formatDateTime(startedAt, timeZone)}`;
  const [start, end] = [startedAt, completedAt].map((instant) =>
    formatInZone(instant, timeZone, "h:mm aaa"),
  );
  const date = formatDate(startedAt, timeZone);
  if (date !== formatDate(completedAt, timeZone))
    return `${formatLocalTime(startedAt, timeZone)} to ${formatDateTime(completedAt, timeZone)}`;
  if (start === end) return formatDateTime(completedAt, timeZone);
  return `${date}, ${start.slice(-2) === end.slice(-2) ? start.slice(0, -3) : start}–${end} ${formatZone(completedAt, timeZone)}`;
}

export function formatSite({ name, address }) {
  return address.startsWith(name) ? address : `${name}, ${address}`;
}

export function formatScope({ site, project }) {
  return site ? formatSite(site) : project.name;
}

export function formatInspectionName({ template, isReinspection }) {
  return isReinspection ? `${template.name} re-inspection` : template.name;
}

export function formatLicences({ inspector, declaration }) {
  const licences = inspector.licences.map(({ state, number }) =>
    [state, number].filter(Boolean).join(" "),
  );
  return declaration?.licenceNumber || licences.join(", ");
}

/** "D-0142, closed", one line per defect of a checklist entry. */
export function formatEntryDefects({ defects }) {
  return (
    defects
      .map(
        ({ sequenceNumber, status }) =>
          `${formatDefectNumber(sequenceNumber)}, ${STATUS_LABELS[status].toLowerCase()}`,
      )
      .join("\n") || EMPTY_CELL
  );
}

export function formatEntryText({ text, instanceName }) {
  return instanceName ? `${instanceName}: ${text}` : text;
}

export function listEntries(inspection) {
  return inspection.sections.flatMap(({ entries }) => entries);
}

/** The `[label, value]` pairs that open every report. */
export function listProjectDetails({ project }) {
  if (project.holdsSelfChecks) return [];
  return [
    ["Project", project.reference ? `${project.name} (${project.reference})` : project.name],
    ["Client", project.client],
    ["Approval", project.approvalNumbers.join(", ")],
  ];
}

/** The `[label, value]` pairs that cite other documents. */
export function listReferenceDetails({ statutoryReference, supersededSequenceNumber }) {
  return [
    ["Statutory certificate (issued separately)", statutoryReference],
    [
      "Supersedes",
      supersededSequenceNumber && `Report ${formatReportNumber(supersededSequenceNumber)}`,
    ],
  ];
}
