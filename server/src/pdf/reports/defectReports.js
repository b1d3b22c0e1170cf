import { compareValues, groupBy } from "@stringline/domain/collections";
import { SEVERITIES } from "@stringline/domain/enums";
import { formatCount, formatDefectNumber, SEVERITY_LABELS } from "@stringline/domain/labels";
import { formatDate, formatDateTime } from "../../dates.js";
import {
  createCountTiles,
  createDetailGrid,
  createHeading,
  createHeadlineCard,
  keepTogether,
} from "../blocks.js";
import { APPEARANCES, createSeverityChip } from "../chips.js";
import { createTable } from "../tables.js";
import { TEXT, TONES } from "../theme.js";
import {
  countDaysToClose,
  createDefectList,
  createDefectRecords,
  isOverdue,
} from "./defectBlock.js";
import { countCalendarDays, listProjectDetails, listReferenceDetails } from "./formats.js";
import { createSignOff } from "./signOff.js";

const AGE_BANDS = [
  { label: "Up to 7 days", maxDays: 7 },
  { label: "8 to 14 days", maxDays: 14 },
  { label: "15 to 30 days", maxDays: 30 },
  { label: "Over 30 days", maxDays: Infinity },
];
const BAR_WIDTH = 84;

function createDetails(content) {
  return createDetailGrid([
    ...listProjectDetails(content),
    ["Covers", content.filters.join(" · ") || "All trades and disciplines"],
    ["Prepared by", content.author.name],
    ["As at", formatDateTime(content.capturedAt, content.timeZone)],
    ...listReferenceDetails(content),
  ]);
}

function createSummary({ branding, defects }, headline) {
  const tiles = SEVERITIES.map((severity) => ({
    label: SEVERITY_LABELS[severity],
    count: defects.filter((defect) => defect.severity === severity).length,
    tone: APPEARANCES[severity].tone,
  }));
  return keepTogether(
    createHeading("Summary", branding),
    createHeadlineCard(headline),
    defects.length > 0 && createCountTiles(tiles),
  );
}

/** `counts` are `[label, count]` pairs. */
function createBarTable(label, counts, { defects, branding }) {
  const createBar = (count) => ({
    canvas:
      count > 0
        ? [
            {
              type: "rect",
              x: 0,
              y: 3.5,
              w: Math.max(6, (BAR_WIDTH * count) / defects.length),
              h: 6,
              r: 3,
              color: branding.colour,
            },
          ]
        : [],
  });
  return createTable({
    columns: [
      { label },
      { label: "", width: BAR_WIDTH },
      { label: "Defects", width: 32, alignment: "right" },
    ],
    rows: counts.map(([name, count]) => [name, createBar(count), { text: count, bold: true }]),
    paddingY: 4,
  });
}

function createBreakdown(content) {
  const { defects, capturedAt } = content;
  const tradeCounts = [...groupBy(defects, (defect) => defect.trade)]
    .map(([trade, group]) => [trade, group.length])
    .sort((left, right) => right[1] - left[1]);
  const defectsByBand = groupBy(defects, ({ createdAt, site }) =>
    AGE_BANDS.find(
      ({ maxDays }) => countCalendarDays(createdAt, capturedAt, site.timeZone) <= maxDays,
    ),
  );
  const ageCounts = AGE_BANDS.map((band) => [band.label, defectsByBand.get(band)?.length ?? 0]);
  return keepTogether(createHeading("By trade and age", content.branding), {
    columns: [
      { stack: [createBarTable("Trade", tradeCounts, content)] },
      { stack: [createBarTable("Open for", ageCounts, content)] },
    ],
    columnGap: 16,
  });
}

function compareUrgency(left, right) {
  return (
    SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity) ||
    compareValues(left.dueDate ?? "9999", right.dueDate ?? "9999")
  );
}

function describeOpenDefects({ defects, capturedAt }) {
  if (defects.length === 0)
    return {
      title: "No open defects",
      detail: "Nothing in this scope is waiting to be rectified or reviewed.",
      ...APPEARANCES.closed,
    };
  const overdueCount = defects.filter((defect) => isOverdue(defect, capturedAt)).length;
  const reviewCount = defects.filter(({ status }) => status === "pending_review").length;
  const detail = [
    overdueCount > 0 ? `${formatCount(overdueCount, "is", "are")} overdue.` : "None is overdue.",
    reviewCount > 0 && `${formatCount(reviewCount, "is", "are")} waiting for review.`,
  ];
  return {
    title: `${formatCount(defects.length, "defect is", "defects are")} not closed`,
    detail: detail.filter(Boolean).join(" "),
    tone: overdueCount > 0 ? TONES.red : TONES.amber,
    icon: "alert",
  };
}

export function layOutOpenDefects(report) {
  const { content } = report;
  return {
    title: "Open defects report",
    content: [
      createDetails(content),
      createSummary(content, describeOpenDefects(content)),
      content.defects.length > 0 && createBreakdown(content),
      createSignOff(report),
      createDefectList(report, content.defects.toSorted(compareUrgency)),
    ],
  };
}

function describeResolvedDefects({ defects }) {
  if (defects.length === 0)
    return {
      title: "No resolved defects",
      detail: "No defect in this scope has been closed.",
      ...APPEARANCES.na,
    };
  const dayCounts = defects.map(countDaysToClose);
  const longest = dayCounts.reduce((left, right) => Math.max(left, right));
  const mean =
    Math.round((10 * dayCounts.reduce((total, dayCount) => total + dayCount)) / defects.length) /
    10;
  const detail =
    longest === 0
      ? "Closed on the day of being raised."
      : defects.length === 1
        ? `Time to close: ${formatCount(longest, "day")}.`
        : `Time to close: ${formatCount(mean, "day")} on average, ${formatCount(longest, "day")} at most.`;
  return {
    title: `${formatCount(defects.length, "defect")} rectified and closed`,
    detail,
    ...APPEARANCES.closed,
  };
}

function createClosureTable({ branding, defects }) {
  return createTable({
    heading: createHeading("Closed defects", branding),
    columns: [
      { label: "No.", width: 36 },
      { label: "Defect" },
      { label: "Severity", width: 60 },
      { label: "Closed", width: 92 },
      { label: "Days", width: 24, alignment: "right" },
    ],
    rows: defects.map((defect) => [
      formatDefectNumber(defect.sequenceNumber),
      { text: defect.title, ...TEXT.value },
      createSeverityChip(defect.severity),
      [
        formatDate(defect.closure.at, defect.site.timeZone),
        { text: defect.closure.byName, ...TEXT.caption },
      ],
      String(countDaysToClose(defect)),
    ]),
  });
}

export function layOutResolvedDefects(report) {
  const { content } = report;
  return {
    title: "Resolved defects report",
    content: [
      createDetails(content),
      createSummary(content, describeResolvedDefects(content)),
      content.defects.length > 0 && createClosureTable(content),
      createSignOff(report),
      createDefectRecords(report, content.defects),
    ],
  };
}
