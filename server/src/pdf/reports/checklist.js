import { formatLimit } from "@stringline/domain/measurement";
import { formatLocalTime } from "../../dates.js";
import { chunkItems, createHeading, keepTogether } from "../blocks.js";
import { createStatusChip } from "../chips.js";
import { createPhotoRow } from "../pictures.js";
import { createContinuationRow, createTable, isLongText, splitLongText } from "../tables.js";
import { CELL_PADDING_X, CONTENT_WIDTH, TEXT } from "../theme.js";
import { EMPTY_CELL, formatEntryDefects } from "./formats.js";
import { formatOptionalReading } from "./selfCheck.js";

const NUMBER_WIDTH = 22;
const REFERENCE_WIDTH = 104;
const RESULT_WIDTH = 58;
const PHOTOS_PER_ROW = 3;
const PHOTO_ROW_WIDTH = CONTENT_WIDTH - NUMBER_WIDTH - 4 * CELL_PADDING_X;

function describeReadings({ measurement, measuredValue, retestValue }) {
  const [reading, retest] = [measuredValue, retestValue].map((value) =>
    formatOptionalReading(measurement, value),
  );
  const limit = measurement && formatLimit(measurement);
  return (
    reading &&
    [`Reading ${reading}`, retest && `retest ${retest}`, limit && `limit ${limit}`]
      .filter(Boolean)
      .join(" · ")
  );
}

function createEntryColumns(entry) {
  const readings = describeReadings(entry);
  const description = [
    { text: entry.text, bold: entry.result === "fail" || entry.result === "monitor" },
    readings && { text: readings, ...TEXT.value },
    entry.defects.length > 0 && { text: formatEntryDefects(entry), ...TEXT.value },
    entry.note && !isLongText(entry.note) && { text: entry.note, ...TEXT.secondary },
  ];
  return {
    columns: [
      { stack: description },
      { width: REFERENCE_WIDTH, text: entry.codeRef ?? EMPTY_CELL, ...TEXT.secondary },
      { ...createStatusChip(entry.result), width: RESULT_WIDTH },
    ],
    columnGap: 2 * CELL_PADDING_X,
  };
}

function createPhotoRows({ number, photos }, images, timeZone) {
  const pictures = photos.map(({ url, caption, takenAt }) => ({
    image: images.get(url),
    label: `Item ${number}`,
    detail: formatLocalTime(takenAt, timeZone),
    caption,
  }));
  return chunkItems(pictures, PHOTOS_PER_ROW).map((row) => ({
    ...createPhotoRow(row, PHOTO_ROW_WIDTH, PHOTOS_PER_ROW),
    margin: [0, 2, 0, 2],
  }));
}

/** The first part of a long note, or else the first photos, share the item's row and so its page. */
function createEntryRows(entry, images, timeZone) {
  const [firstPart, ...otherParts] = [
    ...splitLongText(entry.note, TEXT.secondary),
    ...createPhotoRows(entry, images, timeZone),
  ];
  const stack = [createEntryColumns(entry), firstPart && { ...firstPart, margin: [0, 5, 0, 2] }];
  return [
    [entry.number, { stack, colSpan: 3 }],
    ...otherParts.map((part) => createContinuationRow(part, { columnIndex: 1, colSpan: 3 })),
  ];
}

/** Every item, in a table per section whose header names the section. */
export function createChecklist({ content, images }, { sections, site }) {
  if (sections.length === 0)
    return keepTogether(createHeading("Checklist", content.branding), "No items were recorded.");
  return sections.map((section, index) => ({
    ...createTable({
      heading: index === 0 && createHeading("Checklist", content.branding),
      columns: [
        { label: "No.", width: NUMBER_WIDTH },
        { label: [section.title, section.instanceName].filter(Boolean).join(": ") },
        { label: "Reference", width: REFERENCE_WIDTH },
        { label: "Result", width: RESULT_WIDTH },
      ],
      rows: section.entries.flatMap((entry) => createEntryRows(entry, images, site.timeZone)),
    }),
    margin: [0, index === 0 ? 0 : 12, 0, 0],
  }));
}
