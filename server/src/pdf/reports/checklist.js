import { formatLimit } from "@stringline/domain/measurement";
import { formatLocalTime } from "../../dates.js";
import { chunkItems, createHeading, createTable, keepTogether } from "../blocks.js";
import { createStatusChip } from "../chips.js";
import { createPhotoRow } from "../pictures.js";
import { CELL_PADDING_X, CONTENT_WIDTH, TEXT } from "../theme.js";
import { EMPTY_CELL, formatEntryDefects } from "./formats.js";
import { formatOptionalReading } from "./selfCheck.js";

const NUMBER_WIDTH = 22;
const PHOTOS_PER_ROW = 3;
/** A row moves to the next page whole, so a long note is printed as several rows of about this length. */
const NOTE_PART_PATTERN = /[^]{1,900}$|[^]{1,900}(?:\n|\.\s)|[^]{1,900}\s|[^]{1,900}/gu;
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

function createEntryRows(entry, images, timeZone) {
  const readings = describeReadings(entry);
  const [note, ...noteContinuations] =
    entry.note
      .match(NOTE_PART_PATTERN)
      ?.map((part) => ({ text: part.trim(), ...TEXT.secondary })) ?? [];
  const pictures = entry.photos.map(({ url, caption, takenAt }) => ({
    image: images.get(url),
    label: `Item ${entry.number}`,
    detail: formatLocalTime(takenAt, timeZone),
    caption,
  }));
  return [
    [
      entry.number,
      [
        { text: entry.text, bold: entry.result === "fail" || entry.result === "monitor" },
        readings && { text: readings, ...TEXT.value },
        entry.defects.length > 0 && { text: formatEntryDefects(entry), ...TEXT.value },
        note,
      ],
      { text: entry.codeRef ?? EMPTY_CELL, ...TEXT.secondary },
      createStatusChip(entry.result),
    ],
    ...noteContinuations.map((part) => ({
      isContinuation: true,
      cells: ["", { ...part, colSpan: 3 }],
    })),
    ...chunkItems(pictures, PHOTOS_PER_ROW).map((row) => ({
      isContinuation: true,
      cells: [
        "",
        {
          stack: [createPhotoRow(row, PHOTO_ROW_WIDTH, PHOTOS_PER_ROW)],
          colSpan: 3,
          margin: [0, 2, 0, 2],
        },
      ],
    })),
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
        { label: "Reference", width: 104 },
        { label: "Result", width: 58 },
      ],
      rows: section.entries.flatMap((entry) => createEntryRows(entry, images, site.timeZone)),
    }),

    margin: [0, index === 0 ? 0 : 12, 0, 0],
  }));
}
