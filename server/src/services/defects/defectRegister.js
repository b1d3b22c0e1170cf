import { isDefectOverdue } from "@stringline/domain/defectDates";
import { findClosure, getContractorName } from "@stringline/domain/defectRules";
import {
  DISCIPLINE_LABELS,
  formatDefectNumber,
  SEVERITY_LABELS,
  STATUS_LABELS,
} from "@stringline/domain/labels";
import { toCalendarDate } from "../../dates.js";
import { readPages } from "../exports/readPages.js";
import { applyFilters, createVisibleQuery } from "../records/readRecords.js";
import { RecordSet } from "../records/RecordSet.js";
import { createSpreadsheetStream } from "../spreadsheets/createSpreadsheetStream.js";
import { defectFilters } from "./defectFilters.js";

function formatSiteDate(instant, site) {
  return instant && toCalendarDate(instant, site.timeZone);
}

/** `getValue` takes `{ defect, site, project, contractor, now }`. A date is a calendar date. */
const COLUMNS = [
  {
    header: "Number",
    width: 10,
    getValue: ({ defect }) => formatDefectNumber(defect.sequenceNumber),
  },
  { header: "Title", width: 44, getValue: ({ defect }) => defect.title },
  { header: "Status", width: 16, getValue: ({ defect }) => STATUS_LABELS[defect.status] },
  { header: "Severity", width: 10, getValue: ({ defect }) => SEVERITY_LABELS[defect.severity] },
  { header: "Priority", width: 9, getValue: ({ defect }) => defect.priority },
  { header: "Project", width: 28, getValue: ({ project }) => project.name },
  { header: "Site", width: 18, getValue: ({ site }) => site.name },
  { header: "Address", width: 34, getValue: ({ site }) => site.address },
  { header: "Location", width: 24, getValue: ({ defect }) => defect.locationDescription },
  {
    header: "Discipline",
    width: 12,
    getValue: ({ defect }) => DISCIPLINE_LABELS[defect.discipline],
  },
  { header: "Trade", width: 16, getValue: ({ defect }) => defect.trade },
  {
    header: "Contractor",
    width: 24,
    getValue: ({ contractor }) => contractor && getContractorName(contractor),
  },
  { header: "Code reference", width: 20, getValue: ({ defect }) => defect.codeRef },
  { header: "Due", width: 13, isDate: true, getValue: ({ defect }) => defect.dueDate },
  {
    header: "Overdue",
    width: 10,
    getValue: ({ defect, site, now }) =>
      isDefectOverdue(defect, now, site.timeZone) ? "Yes" : "No",
  },
  {
    header: "Raised",
    width: 13,
    isDate: true,
    getValue: ({ defect, site }) => formatSiteDate(defect.createdAt, site),
  },
  { header: "Raised by", width: 20, getValue: ({ defect }) => defect.history[0]?.byName },
  {
    header: "Closed",
    width: 13,
    isDate: true,
    getValue: ({ defect, site }) => formatSiteDate(findClosure(defect)?.at, site),
  },
  { header: "Closed by", width: 20, getValue: ({ defect }) => findClosure(defect)?.byName },
  { header: "Description", width: 60, getValue: ({ defect }) => defect.description },
];

async function createRows(recordSet, defects, now) {
  await recordSet.load(
    "site",
    defects.map(({ siteId }) => siteId),
  );
  await recordSet.load(
    "project",
    defects.map(({ projectId }) => projectId),
  );
  await recordSet.load(
    "membership",
    defects.map(({ contractorMembershipId }) => contractorMembershipId),
  );
  return defects.map((defect) => {
    const source = {
      defect,
      now,
      site: recordSet.get("site", defect.siteId),
      project: recordSet.get("project", defect.projectId),
      contractor: recordSet.get("membership", defect.contractorMembershipId),
    };
    return COLUMNS.map(({ getValue }) => getValue(source) || null);
  });
}

async function* generateRowPages(context, filterValues) {
  const recordSet = new RecordSet(context);
  const query = createVisibleQuery(recordSet, "defect");
  applyFilters(query, defectFilters, filterValues, context);
  for await (const defects of readPages(query, { keyProperty: "sequenceNumber" }))
    yield createRows(recordSet, defects, context.clock.now());
}

/** Returns the register, in number order, as a readable stream. `format` is "csv" or "xlsx". */
export function exportDefectRegister(context, { format, ...filterValues }) {
  const rowPages = generateRowPages(context, filterValues);
  return createSpreadsheetStream(format, { sheetName: "Defects", columns: COLUMNS, rowPages });
}
