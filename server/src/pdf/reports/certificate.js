import { formatCount } from "@stringline/domain/labels";
import { describeReportIssue } from "@stringline/domain/reportRules";
import { createDetailGrid, createHeading, createHeadlineCard } from "../blocks.js";
import { createTitle } from "../brandedDocument.js";
import { APPEARANCES } from "../chips.js";
import { createTable } from "../tables.js";
import { COLOURS, TEXT } from "../theme.js";
import { describeFindings, describeScope } from "./certificateLists.js";
import { listProjectDetails, listReferenceDetails } from "./formats.js";
import { listFindings } from "./inspectionTables.js";
import { createSignatureList, createSignOff } from "./signOff.js";

const TITLE = "Inspection certificate";
const MAX_LISTED_BLOCKERS = 5;
const ROW_FONT_SIZE = 8.5;
const ROW_PADDING = 1.75;
/** More than an otherwise empty page holds. */
const MAX_ROW_COUNT = 32;
const MIN_ROW_COUNT = 2;
/** What else moves to the schedule, in turn, until MIN_ROW_COUNT rows fit. */
const FALLBACKS = [
  {},
  { areSignaturesScheduled: true },
  { areSignaturesScheduled: true, areDetailsScheduled: true },
];

function describeBlockers(blockers, maxCount) {
  const lines = blockers.slice(0, maxCount).map(describeReportIssue);
  const otherCount = blockers.length - lines.length;
  if (otherCount > 0)
    lines.push(
      `The app lists ${formatCount(otherCount, lines.length > 0 ? "more reason" : "reason")}.`,
    );
  return { title: "This certificate cannot be issued yet", detail: lines, ...APPEARANCES.fail };
}

function describeCertification(content, findings) {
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

function createDetails(content) {
  return createDetailGrid([
    ...listProjectDetails(content),
    ["NCC edition", content.project.nccEdition],
    ...listReferenceDetails(content),
  ]);
}

/** The first `rowCount` rows of `list`, then a summary of any others. */
function createListTable({ branding }, list, rowCount = list.rows.length) {
  const { title, columns, rows } = list;
  if (rows.length === 0) return null;
  const summary =
    rowCount < rows.length && `${list.summariseFrom(rowCount)}. See the attached schedule.`;
  if (rowCount === 0)
    return { text: [{ text: `${title}: `, bold: true }, summary], margin: [0, 8, 0, 0] };
  const summaryRow = summary && [
    {
      text: `Also ${summary}`,
      ...TEXT.value,
      colSpan: columns.length,
      fillColor: COLOURS.tableHeader,
    },
  ];
  const table = createTable({
    heading: { ...createHeading(title, branding), margin: [0, 10, 0, 3] },
    columns,
    rows: [...rows.slice(0, rowCount), summaryRow].filter(Boolean),
    paddingY: ROW_PADDING,
  });
  return { ...table, fontSize: ROW_FONT_SIZE };
}

/** Shares `rowCount` equally between two lists; either takes what the other does not need. */
function shareRows([first, second], rowCount) {
  const firstCount = Math.min(
    first.rows.length,
    Math.max(Math.ceil(rowCount / 2), rowCount - second.rows.length),
  );
  return [firstCount, rowCount - firstCount];
}

function createPage(report, { lists, findings }, arrangement) {
  const { content, blockers } = report;
  const rowCounts = shareRows(lists, arrangement.rowCount);
  const headline =
    blockers.length > 0
      ? describeBlockers(blockers, arrangement.areDetailsScheduled ? 0 : MAX_LISTED_BLOCKERS)
      : describeCertification(content, findings);
  return [
    arrangement.areDetailsScheduled
      ? { text: "The project’s details are in the attached schedule.", ...TEXT.secondary }
      : createDetails(content),
    { stack: [createHeadlineCard(headline)], margin: [0, 6, 0, -8] },
    ...lists.map((list, index) => createListTable(content, list, rowCounts[index])),
    createSignOff(report, arrangement),
  ];
}

/** Prints in full each part that the page only summarises. Null if there is none. */
function createSchedule(report, { lists }, arrangement) {
  const { content } = report;
  const rowCounts = shareRows(lists, arrangement.rowCount);
  const parts = [
    arrangement.areDetailsScheduled && createDetails(content),
    ...lists.map(
      (list, index) => rowCounts[index] < list.rows.length && createListTable(content, list),
    ),
    arrangement.areSignaturesScheduled && createSignatureList(report),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  const title = createTitle(
    "Schedule to the certificate",
    "This schedule forms part of the certificate, and lists in full what page 1 summarises.",
  );
  return { stack: [{ ...title, margin: [0, 12, 0, 6] }, ...parts], pageBreak: "before" };
}

/** Returns the largest integer from 0 to `maximum` that `isAccepted` accepts, by binary search. */
async function findLargest(maximum, isAccepted) {
  let [low, high] = [0, maximum];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (await isAccepted(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the fullest `{ rowCount, areSignaturesScheduled?, areDetailsScheduled? }` that `canFit` accepts. */
async function findArrangement(totalRowCount, canFit) {
  const maxRowCount = Math.min(totalRowCount, MAX_ROW_COUNT);
  for (const fallback of FALLBACKS) {
    const canFitRows = (rowCount) => canFit({ ...fallback, rowCount });
    if (await canFitRows(maxRowCount)) return { ...fallback, rowCount: maxRowCount };
    const rowCount = await findLargest(maxRowCount - 1, canFitRows);
    if (rowCount >= MIN_ROW_COUNT || fallback === FALLBACKS.at(-1))
      return { ...fallback, rowCount };
  }
}

/** One page, with as many rows as trial layouts show to fit, and a schedule if they are not all. */
export async function layOutCertificate(report) {
  const { content, countPages } = report;
  const findings = listFindings(content, ({ result }) => result === "fail" || result === "monitor");
  const parts = { findings, lists: [describeScope(content), describeFindings(content, findings)] };
  const arrangement = await findArrangement(
    content.inspections.length + findings.length,
    async (trial) =>
      (await countPages({ title: TITLE, content: createPage(report, parts, trial) })) === 1,
  );
  return {
    title: TITLE,
    runningTitle: "Schedule to the certificate",
    content: [createPage(report, parts, arrangement), createSchedule(report, parts, arrangement)],
  };
}
