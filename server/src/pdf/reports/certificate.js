import { formatCount } from "@stringline/domain/labels";
import { describeReportIssue } from "@stringline/domain/reportRules";
import { createDetailGrid, createHeadlineCard } from "../blocks.js";
import { APPEARANCES } from "../chips.js";
import { TEXT } from "../theme.js";
import { listProjectDetails, listReferenceDetails } from "./formats.js";
import { createFindingTable, createInspectionTable, listFindings } from "./inspectionTables.js";
import { createSignOff } from "./signOff.js";

/** What fits on the certificate's page beside its sign-off. More rows go into an attached schedule. */
const MAX_INLINE_ROWS = 5;
const MAX_INLINE_TEXT_LENGTH = 600;
const MAX_LISTED_BLOCKERS = 12;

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

export function layOutCertificate(report) {
  const { content, signOff } = report;
  const findings = listFindings(content, ({ result }) => result === "fail" || result === "monitor");
  const tables = [
    createInspectionTable(content, "Scope"),
    createFindingTable(content, "Failed and monitored items", findings),
  ];
  const extraSignatureRowCount = Math.floor(
    Math.max(signOff.requiredSigners.length, signOff.signatures.length) / 2,
  );
  const rowCount = content.inspections.length + findings.length + 2 * extraSignatureRowCount;
  const isInline =
    rowCount <= MAX_INLINE_ROWS &&
    findings.map(({ text, note }) => text + note).join("").length <= MAX_INLINE_TEXT_LENGTH;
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
        ? tables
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
          ...tables,
        ],
        pageBreak: "before",
      },
    ],
  };
}
