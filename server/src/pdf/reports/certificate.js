import {
  formatCount,
  formatDefectNumber,
  OUTCOME_LABELS,
  STATUS_LABELS,
} from "@stringline/domain/labels";
import { describeReportIssue, listMissingSigners } from "@stringline/domain/reportRules";
import { formatDate } from "../../dates.js";
import { createDetailGrid, createHeading, createHeadlineCard, createTable } from "../blocks.js";
import { APPEARANCES } from "../chips.js";
import { measureText } from "../textRuns.js";
import { LINE_HEIGHT, TEXT } from "../theme.js";
import {
  formatEntryText,
  formatInspectionName,
  formatLicences,
  listProjectDetails,
  listReferenceDetails,
} from "./formats.js";
import { listFindings } from "./inspectionTables.js";
import { createSignOff } from "./signOff.js";

const MAX_LISTED_BLOCKERS = 12;
const ROW_TEXT = { fontSize: 8.5 };
const ROW_PADDING = 3;

// Heights in points. Tables that would push the sign-off off the page go into an attached schedule.
const MAX_INLINE_HEIGHT = 315;
const TABLE_HEADER_HEIGHT = 62;
const SIGNATURE_ROW_HEIGHT = 74;
const BLOCKER_HEIGHT = 14;

function describeCertification({ content, blockers }, findings) {
  if (blockers.length > 0) {
    const lines = blockers.slice(0, MAX_LISTED_BLOCKERS).map(describeReportIssue);
    if (blockers.length > lines.length) lines.push(`And ${blockers.length - lines.length} more.`);
    return { title: "This certificate cannot be issued yet", detail: lines, ...APPEARANCES.fail };
  }
  const failureCount = findings.filter(({ result }) => result === "fail").length;
  const monitorCount = findings.length - failureCount;
  const sentences = [
    `${content.branding.name} certifies that the ${content.inspections.length === 1 ? "inspection listed was" : `${content.inspections.length} inspections listed were`} carried out.`,
    failureCount === 0
      ? "No item failed."
      : `${formatCount(failureCount, "item failed and has", "items failed and have")} since been rectified.`,
    monitorCount > 0 && `${formatCount(monitorCount, "item is", "items are")} to be monitored.`,
    `No critical or high defect is open ${content.site ? "at this site" : "in this project"}.`,
  ];
  return {
    title: "Inspected, with no failure outstanding",
    detail: sentences.filter(Boolean).join(" "),
    ...APPEARANCES.pass,
  };
}

function formatInspectionLabel({ site }, inspection) {
  return [formatInspectionName(inspection), !site && inspection.site.name]
    .filter(Boolean)
    .join(", ");
}

function describeScope(content) {
  return {
    title: "Scope",
    columns: [
      { label: "Inspection", width: 160 },
      { label: "Date", width: 54 },
      { label: "Inspector", width: 169 },
      { label: "Outcome on the day", width: 80 },
    ],
    rows: content.inspections.map((inspection) => [
      formatInspectionLabel(content, inspection),
      formatDate(inspection.completedAt ?? inspection.scheduledStart, inspection.site.timeZone),
      [inspection.inspector.name, formatLicences(inspection)].filter(Boolean).join(", "),
      OUTCOME_LABELS[inspection.outcome] ?? STATUS_LABELS[inspection.status],
    ]),
  };
}

function describeFollowUp({ result, rectification, defects, inspection }) {
  if (result === "monitor") return "To be monitored";
  if (!rectification) return "Failed, not rectified";
  const date = formatDate(rectification.at, inspection.site.timeZone);
  if (rectification.method === "reinspection") return `Passed re-inspection ${date}`;
  return `Rectified ${date} (${defects.map(({ sequenceNumber }) => formatDefectNumber(sequenceNumber)).join(", ")})`;
}

function describeFindings(content, findings) {
  return {
    title: "Failed and monitored items",
    columns: [
      { label: "Item", width: 250 },
      { label: "Inspection", width: 93 },
      { label: "Follow-up", width: 132 },
    ],
    rows: findings.map((finding) => [
      [formatEntryText(finding), finding.result === "monitor" && finding.note]
        .filter(Boolean)
        .join(". "),
      formatInspectionLabel(content, finding.inspection),
      describeFollowUp(finding),
    ]),
  };
}

function estimateTableHeight({ columns, rows }) {
  const countLines = (text, index) =>
    text
      .split("\n")
      .reduce(
        (total, line) =>
          total +
          Math.max(1, Math.ceil((1.08 * measureText(line, ROW_TEXT)) / columns[index].width)),
        0,
      );
  const getRowHeight = (row) =>
    Math.max(...row.map(countLines)) * ROW_TEXT.fontSize * LINE_HEIGHT + 2 * ROW_PADDING + 1;
  return rows.reduce((height, row) => height + getRowHeight(row), TABLE_HEADER_HEIGHT);
}

function canFitFirstPage({ signOff, blockers }, tables) {
  const extraSignatureRowCount = Math.floor(
    (signOff.signatures.length + listMissingSigners(signOff).length) / 2,
  );
  const reservedHeight =
    extraSignatureRowCount * SIGNATURE_ROW_HEIGHT + blockers.length * BLOCKER_HEIGHT;
  return (
    tables.reduce((height, table) => height + estimateTableHeight(table), reservedHeight) <=
    MAX_INLINE_HEIGHT
  );
}

export function layOutCertificate(report) {
  const { content } = report;
  const findings = listFindings(content, ({ result }) => result === "fail" || result === "monitor");
  const tables = [describeScope(content), describeFindings(content, findings)].filter(
    ({ rows }) => rows.length > 0,
  );
  const tableNodes = tables.map(({ title, ...table }) => ({
    ...createTable({
      ...table,
      heading: createHeading(title, content.branding),
      paddingY: ROW_PADDING,
    }),
    ...ROW_TEXT,
  }));
  const isInline = tables.length === 0 || canFitFirstPage(report, tables);
  return {
    title: "Inspection certificate",
    content: [
      createDetailGrid([
        ...listProjectDetails(content),
        ["NCC edition", content.project.nccEdition],
        ...listReferenceDetails(content),
      ]),
      {
        stack: [createHeadlineCard(describeCertification(report, findings))],
        margin: [0, 8, 0, -8],
      },
      isInline
        ? tableNodes
        : {
            text: "The inspections that this certificate covers, its monitored items and each rectification are listed in the attached schedule, which forms part of it.",
            ...TEXT.secondary,
            margin: [0, 12, 0, 0],
          },
      createSignOff(report),
      !isInline && {
        stack: [
          {
            text: "Schedule to the certificate",
            ...TEXT.title,
            fontSize: 16,
            margin: [0, 12, 0, 0],
          },
          ...tableNodes,
        ],
        pageBreak: "before",
      },
    ],
  };
}
