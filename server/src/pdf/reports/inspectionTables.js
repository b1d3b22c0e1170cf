import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { formatDate } from "../../dates.js";
import { createHeading } from "../blocks.js";
import { createStatusChip } from "../chips.js";
import { createContinuationRow, createTable, isLongText, splitLongText } from "../tables.js";
import { TEXT } from "../theme.js";
import {
  formatEntryDefects,
  formatEntryText,
  formatInspectionName,
  formatLicences,
  listEntries,
} from "./formats.js";

/** Returns each entry that `isIncluded` accepts, with its `inspection`. */
export function listFindings({ inspections }, isIncluded) {
  return inspections.flatMap((inspection) =>
    listEntries(inspection)
      .filter(isIncluded)
      .map((entry) => ({ ...entry, inspection })),
  );
}

export function createInspectionTable(content) {
  if (content.inspections.length === 0) return null;
  return createTable({
    heading: createHeading("Inspections", content.branding),
    columns: [
      { label: "Inspection" },
      { label: "Date", width: 60 },
      { label: "Inspector", width: 120 },
      { label: "Outcome on the day", width: 94 },
    ],
    rows: content.inspections.map((inspection) => [
      [
        { text: formatInspectionName(inspection), bold: true },
        {
          text: `${inspection.site.name} · ${DISCIPLINE_LABELS[inspection.discipline]}`,
          ...TEXT.caption,
        },
      ],
      formatDate(
        inspection.completedAt ?? inspection.startedAt ?? inspection.scheduledStart,
        inspection.site.timeZone,
      ),
      [inspection.inspector.name, { text: formatLicences(inspection), ...TEXT.caption }],
      createStatusChip(inspection.outcome ?? inspection.status),
    ]),
    paddingY: 4,
  });
}

function createFindingRows({ site }, finding) {
  const { inspection, note } = finding;
  const source = [
    `${formatInspectionName(inspection)}, item ${finding.number}`,
    !site && inspection.site.name,
    finding.codeRef,
  ];
  return [
    [
      [
        { text: formatEntryText(finding), ...TEXT.value },
        { text: source.filter(Boolean).join(" · "), ...TEXT.caption },
        note && !isLongText(note) && { text: note, ...TEXT.secondary },
      ],
      createStatusChip(finding.result),
      formatEntryDefects(finding),
    ],
    ...splitLongText(note, TEXT.secondary).map((part) =>
      createContinuationRow(part, { colSpan: 3 }),
    ),
  ];
}

/** `findings` come from listFindings. */
export function createFindingTable(content, title, findings) {
  if (findings.length === 0) return null;
  return createTable({
    heading: createHeading(title, content.branding),
    columns: [{ label: "Item" }, { label: "Result", width: 60 }, { label: "Defect", width: 104 }],
    rows: findings.flatMap((finding) => createFindingRows(content, finding)),
    paddingY: 4,
  });
}
