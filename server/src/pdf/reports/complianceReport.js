import { groupBy } from "@stringline/domain/collections";
import { RESULTS } from "@stringline/domain/enums";
import {
  DISCIPLINE_LABELS,
  formatCount,
  formatDefectNumber,
  formatInteger,
  RESULT_LABELS,
} from "@stringline/domain/labels";
import { formatDateTime } from "../../dates.js";
import { createDetailGrid, createHeading, createHeadlineCard, keepTogether } from "../blocks.js";
import { APPEARANCES, createSeverityChip, createStatusChip } from "../chips.js";
import { createTable } from "../tables.js";
import { COLOURS, TEXT, TONES } from "../theme.js";
import { formatDueDate, formatResponsibility } from "./defectBlock.js";
import { EMPTY_CELL, listEntries, listProjectDetails, listReferenceDetails } from "./formats.js";
import { createResultTiles, NO_INSPECTION_HEADLINE } from "./inspectionReport.js";
import { createFindingTable, createInspectionTable, listFindings } from "./inspectionTables.js";
import { createSignOff } from "./signOff.js";

const NO_REFERENCE = "No code reference";

function countByResult(entries) {
  return Object.fromEntries(
    RESULTS.map((result) => [result, entries.filter((entry) => entry.result === result).length]),
  );
}

function describePosition({ inspections }, failures, openDefects) {
  const outstanding = [
    failures.length > 0 && formatCount(failures.length, "failed item"),
    openDefects.length > 0 && formatCount(openDefects.length, "defect"),
  ].filter(Boolean);
  const unsatisfactoryCount = inspections.filter(
    ({ outcome }) => outcome === "not_satisfactory",
  ).length;
  const detail = `${formatCount(inspections.length, "inspection")} carried out${unsatisfactoryCount > 0 ? `, of which ${formatCount(unsatisfactoryCount, "was", "were")} not satisfactory on the day` : ""}.`;
  if (outstanding.length > 0)
    return {
      title: `${outstanding.join(" and ")} outstanding`,
      detail,
      tone: failures.length > 0 ? TONES.red : TONES.amber,
      icon: "alert",
    };
  if (inspections.length === 0) return NO_INSPECTION_HEADLINE;
  return { title: "No failed item or defect is outstanding", detail, ...APPEARANCES.pass };
}

function createCodeTable({ branding }, entries) {
  if (entries.length === 0) return null;
  const collator = new Intl.Collator("en-AU", { numeric: true });
  const groups = [...groupBy(entries, (entry) => entry.codeRef || NO_REFERENCE)].sort(
    ([left], [right]) =>
      (left === NO_REFERENCE) - (right === NO_REFERENCE) || collator.compare(left, right),
  );
  const createCount = (count, result) =>
    count > 0
      ? { text: formatInteger(count), bold: true, color: APPEARANCES[result].tone.text }
      : { text: EMPTY_CELL, color: COLOURS.secondaryText };
  return createTable({
    heading: createHeading("Results by code reference", branding),
    columns: [
      { label: "Reference" },
      ...[...Object.values(RESULT_LABELS), "Unresolved"].map((label) => ({
        label,
        width: 46,
        alignment: "right",
      })),
    ],
    rows: groups.map(([codeRef, group]) => [
      codeRef,
      ...Object.entries(countByResult(group)).map(([result, count]) => createCount(count, result)),
      createCount(
        group.filter(({ result, rectification }) => result === "fail" && !rectification).length,
        "fail",
      ),
    ]),
    paddingY: 3.5,
  });
}

function createDefectTable({ branding, capturedAt }, defects) {
  if (defects.length === 0) return null;
  return createTable({
    heading: createHeading("Outstanding defects", branding),
    columns: [
      { label: "No.", width: 36 },
      { label: "Defect" },
      { label: "Severity", width: 58 },
      { label: "Status", width: 74 },
      { label: "Due", width: 58 },
    ],
    rows: defects.map((defect) => [
      formatDefectNumber(defect.sequenceNumber),
      [
        { text: defect.title, ...TEXT.value },
        { text: `${defect.site.name} · ${formatResponsibility(defect)}`, ...TEXT.caption },
      ],
      createSeverityChip(defect.severity),
      createStatusChip(defect.status),
      { text: formatDueDate(defect, capturedAt) ?? EMPTY_CELL },
    ]),
    paddingY: 4,
  });
}

function createUpcomingTable({ branding, upcomingInspections }) {
  if (upcomingInspections.length === 0) return null;
  return createTable({
    heading: createHeading("Inspections still to be carried out", branding),
    columns: [
      { label: "Inspection" },
      { label: "Site", width: 100 },
      { label: "Discipline", width: 60 },
      { label: "Booked for", width: 136 },
    ],
    rows: upcomingInspections.map(({ templateName, site, discipline, scheduledStart }) => [
      { text: templateName, ...TEXT.value },
      site.name,
      DISCIPLINE_LABELS[discipline],
      formatDateTime(scheduledStart, site.timeZone),
    ]),
    paddingY: 4,
  });
}

export function layOutComplianceReport(report) {
  const { content } = report;
  const entries = content.inspections.flatMap(listEntries).filter(({ result }) => result);
  const failures = listFindings(
    content,
    ({ result, rectification }) => result === "fail" && !rectification,
  );
  const openDefects = content.defects.filter(({ status }) => status !== "closed");
  const disciplines = new Set(
    content.inspections.map(({ discipline }) => DISCIPLINE_LABELS[discipline]),
  );
  return {
    title: "Compliance report",
    content: [
      createDetailGrid([
        ...listProjectDetails(content),
        ["Disciplines", [...disciplines].join(", ")],
        ["NCC edition", content.project.nccEdition],
        ["As at", formatDateTime(content.capturedAt, content.timeZone)],
        ...listReferenceDetails(content),
      ]),
      keepTogether(
        createHeading("Summary", content.branding),
        createHeadlineCard(describePosition(content, failures, openDefects)),
        entries.length > 0 && createResultTiles(countByResult(entries)),
      ),
      createSignOff(report),
      createInspectionTable(content),
      createFindingTable(content, "Outstanding failed items", failures),
      createDefectTable(content, openDefects),
      createFindingTable(
        content,
        "Monitored items",
        listFindings(content, ({ result }) => result === "monitor"),
      ),
      createUpcomingTable(content),
      createCodeTable(content, entries),
    ],
  };
}
