import {
  DISCIPLINE_LABELS,
  formatCount,
  formatDuration,
  OUTCOME_LABELS,
  RESULT_LABELS,
  SEVERITY_LABELS,
  STATUS_LABELS,
} from "@stringline/domain/labels";
import { formatCalendarDate, formatDateTime } from "../../utils/Date/dates";
import { capitalise, splitCamelCase } from "./describeSubject";

const FIELD_LABELS = {
  abn: "ABN",
  codeRef: "Code reference",
  contractorMembershipId: "Contractor",
  durationMin: "Duration",
  gpsAccuracyM: "Accuracy in metres",
  gpsLat: "Latitude",
  gpsLng: "Longitude",
  inspectorId: "Inspector",
  lat: "Latitude",
  lng: "Longitude",
  locationDescription: "Location",
  measuredValue: "Reading",
  nccEdition: "NCC edition",
  planPosition: "Pin on the plan",
  projectId: "Project",
  recurrenceIntervalMonths: "Months between visits",
  retestValue: "Retest",
  scheduledStart: "Start",
  sectionInstances: "Sections",
  setupValues: "Details",
  siteId: "Site",
  templateId: "Checklist",
  to: "Status",
};

/** Identifiers, files and bookkeeping, unless FIELD_LABELS names them. */
const HIDDEN_FIELD_PATTERN = /(Ids?|Url|Ref)$|^(id|from|width|height|templateVersion|selfCheck)$/;

export function findUserName(view, userId) {
  return view.listRecords("membership").find((membership) => userId && membership.userId === userId)
    ?.name;
}

const createNameFormatter = (entity) => (id, view) =>
  view.getRecord(entity, id)?.name ?? "No longer available";

const FORMATTERS = {
  contractorMembershipId: createNameFormatter("membership"),
  declaration: ({ name }) => `Signed by ${name}`,
  discipline: (discipline) => DISCIPLINE_LABELS[discipline],
  dueDate: (dueDate) => formatCalendarDate(dueDate),
  durationMin: formatDuration,
  inspectorId: (userId, view) => findUserName(view, userId) ?? "Another inspector",
  markup: (shapes) => formatCount(shapes.length, "mark"),
  outcome: (outcome) => OUTCOME_LABELS[outcome],
  planPosition: ({ page }) => `Page ${page}`,
  projectId: createNameFormatter("project"),
  result: (result) => RESULT_LABELS[result],
  scheduledStart: (instant) => formatDateTime(instant),
  sections: (sections) => formatCount(sections.flatMap((section) => section.items).length, "item"),
  severity: (severity) => SEVERITY_LABELS[severity],
  siteId: createNameFormatter("site"),
  status: (status) => STATUS_LABELS[status],
  templateId: createNameFormatter("template"),
  to: (status) => STATUS_LABELS[status],
};

function formatPlainValue(value) {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (Array.isArray(value)) return value.map(formatPlainValue).join(", ");
  if (typeof value !== "object" || value === null) return String(value ?? "");
  return (
    value.name ??
    value.title ??
    formatPlainValue(listShownEntries(value).map(([, fieldValue]) => fieldValue))
  );
}

function listShownEntries(values) {
  return Object.entries(values).filter(
    ([field]) => FIELD_LABELS[field] || !HIDDEN_FIELD_PATTERN.test(field),
  );
}

function formatValue(view, field, value) {
  if (value === null || value === undefined) return "";
  if (FORMATTERS[field]) return FORMATTERS[field](value, view) ?? "";
  return field.endsWith("At") ? formatDateTime(value) : formatPlainValue(value);
}

/** Returns `{ field, label, text }` for each of `values` that a user can read. `text` may be "". */
export function describeValues(view, values) {
  return listShownEntries(values).map(([field, value]) => ({
    field,
    label: FIELD_LABELS[field] ?? capitalise(splitCamelCase(field).replace(/ at$/, "")),
    text: formatValue(view, field, value),
  }));
}

/** Returns the file that `values` shows: `{ photoUrl }` or `{ audioUrl }`. */
export function findAttachedFile({ annotatedUrl, originalUrl, logoUrl, audioUrl }) {
  return { photoUrl: annotatedUrl ?? originalUrl ?? logoUrl, audioUrl };
}
