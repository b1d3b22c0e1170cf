import { isDefectOverdue } from "@stringline/domain/defectDates";
import { formatCount, formatDefectNumber, STATUS_LABELS } from "@stringline/domain/labels";
import { formatCalendarDate, formatDate, formatLocalTime } from "../../dates.js";
import {
  chunkItems,
  createDetailGrid,
  createHeading,
  createRule,
  keepTogether,
} from "../blocks.js";
import { createChip, createSeverityChip, createStatusChip } from "../chips.js";
import { createPhotoRow } from "../pictures.js";
import { createContinuationRow, createTable, isLongText, splitLongText } from "../tables.js";
import { CONTENT_WIDTH, TEXT, TONES } from "../theme.js";
import { countCalendarDays } from "./formats.js";

/** A longer description follows the details, where it can break across pages. */
const MAX_LEADING_DESCRIPTION_LENGTH = 600;

export function isOverdue(defect, asAt) {
  return isDefectOverdue(defect, new Date(asAt), defect.site.timeZone);
}

export function countDaysToClose({ createdAt, closure, site }) {
  return countCalendarDays(createdAt, closure.at, site.timeZone);
}

export function formatDueDate(defect, asAt) {
  if (!defect.dueDate) return null;
  const date = formatCalendarDate(defect.dueDate);
  return isOverdue(defect, asAt) ? [{ text: `${date} (overdue)`, color: TONES.red.text }] : date;
}

export function formatResponsibility({ trade, contractorName }) {
  return [trade, contractorName].filter(Boolean).join(", ");
}

function createTitleRow({ sequenceNumber, title, severity, priority, status }) {
  return {
    columns: [
      { text: `${formatDefectNumber(sequenceNumber)} · ${title}`, ...TEXT.heading },
      createSeverityChip(severity),
      createChip(priority),
      createStatusChip(status),
    ],
    columnGap: 6,
    margin: [0, 0, 0, 4],
  };
}

function listDetails(content, defect) {
  const { site, closure } = defect;
  const dayCount = closure && countDaysToClose(defect);
  return [
    [defect.contractorName ? "Trade and contractor" : "Trade", formatResponsibility(defect)],
    ["Code reference", defect.codeRef],
    ["Due", formatDueDate(defect, content.capturedAt)],
    ["Where", [!content.site && site.name, defect.locationDescription].filter(Boolean).join(", ")],
    [
      "Raised",
      content.type === "open_defects" &&
        `${formatDate(defect.createdAt, site.timeZone)} by ${defect.history[0].byName}`,
    ],
    [
      "Closed",
      content.type === "resolved_defects" &&
        `${formatDate(closure.at, site.timeZone)} by ${closure.byName}`,
    ],
    [
      "Time to close",
      content.type === "resolved_defects" &&
        (dayCount === 0 ? "Same day" : formatCount(dayCount, "day")),
    ],
  ];
}

/** Found and fixed photos pair up side by side; the rest follow in order. */
function listPictures(defect, images) {
  const createPicture = (label) => (photo) => ({
    image: images.get(photo.url),
    label,
    detail: `${formatLocalTime(photo.takenAt, defect.site.timeZone)} · ${photo.byName}`,
    caption: photo.caption,
  });
  const found = defect.foundPhotos.map(createPicture("Found"));
  const fixed = defect.evidencePhotos
    .filter(({ isStale }) => !isStale)
    .map(createPicture(defect.closure ? "Fixed" : "Evidence"));
  const earlier = defect.evidencePhotos
    .filter(({ isStale }) => isStale)
    .map(createPicture("Earlier attempt"));
  const planCrop = images.get(defect.planPosition?.cropUrl);
  const pairs = Array.from({ length: Math.max(found.length, fixed.length) }, (value, index) => [
    found[index],
    fixed[index],
  ]);
  return [
    ...pairs.flat(),
    planCrop && {
      image: planCrop,
      label: "On the plan",
      detail: defect.planPosition.planTitle,
      hasBorder: true,
    },
    ...earlier,
  ].filter(Boolean);
}

function describeEvent({ type, to, contractorName }) {
  if (type === "assignment") return contractorName ? `Assigned to ${contractorName}` : "Taken over";
  return type === "comment" ? "Comment" : STATUS_LABELS[to];
}

function createHistoryTable({ sequenceNumber, history, site }) {
  const table = createTable({
    columns: [
      { label: `History of ${formatDefectNumber(sequenceNumber)}`, width: 104 },
      { label: "Status", width: 112 },
      { label: "By", width: 78 },
      { label: "Comment" },
    ],
    rows: history.flatMap((entry) => {
      const comment = entry.comment ?? "";
      return [
        [
          formatLocalTime(entry.at, site.timeZone),
          describeEvent(entry),
          entry.byName,
          isLongText(comment) ? { text: "See below", ...TEXT.secondary } : comment,
        ],
        ...splitLongText(comment).map((part) => createContinuationRow(part, { colSpan: 4 })),
      ];
    }),
    paddingY: 4.5,
  });
  return { ...table, fontSize: 9, margin: [0, 10, 0, 0] };
}

/** Returns `[leading, trailing]`, of which at most one is a node. */
function splitDescription({ description }) {
  if (description.length > MAX_LEADING_DESCRIPTION_LENGTH)
    return [null, { text: description, margin: [0, 8, 0, 0] }];
  return [description && { text: description, margin: [0, 2, 0, 3] }, null];
}

function createPhotoRows(pictures, columnCount) {
  return chunkItems(pictures, columnCount).map((row) => ({
    ...createPhotoRow(row, CONTENT_WIDTH, columnCount),
    unbreakable: true,
    margin: [0, 6, 0, 0],
  }));
}

/** Each defect in full: large photos in pairs, then its history. */
export function createDefectRecords({ content, images }, defects) {
  return defects.map((defect, index) => {
    const [firstPhotoRow, ...otherPhotoRows] = createPhotoRows(listPictures(defect, images), 2);
    const [leadingDescription, trailingDescription] = splitDescription(defect);
    const lead =
      index === 0
        ? createHeading("Defects", content.branding)
        : { text: " ", margin: [0, 8, 0, 0] };
    return [
      keepTogether(
        lead,
        createTitleRow(defect),
        leadingDescription,
        createDetailGrid(listDetails(content, defect)),
        firstPhotoRow,
      ),
      trailingDescription,
      ...otherPhotoRows,
      createHistoryTable(defect),
    ];
  });
}

/** Each defect as a work item: its first photo beside its details, and any others below. */
export function createDefectList({ content, images }, defects) {
  return defects.map((defect, index) => {
    const [firstPicture, ...otherPictures] = listPictures(defect, images);
    const [leadingDescription, trailingDescription] = splitDescription(defect);
    const lead =
      index === 0
        ? createHeading("Defects", content.branding)
        : { ...createRule(CONTENT_WIDTH), margin: [0, 12, 0, 12] };
    const facts = {
      stack: [
        leadingDescription,
        createDetailGrid(listDetails(content, defect), firstPicture ? 2 : 3),
      ],
    };
    const body = firstPicture
      ? {
          columns: [...createPhotoRow([firstPicture], CONTENT_WIDTH, 3).columns, facts],
          columnGap: 12,
          margin: [0, 4, 0, 0],
        }
      : facts;
    return [
      keepTogether(lead, createTitleRow(defect), body),
      trailingDescription,
      ...createPhotoRows(otherPictures, 3),
    ];
  });
}
