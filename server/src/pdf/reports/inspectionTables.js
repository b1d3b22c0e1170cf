import { DISCIPLINE_LABELS, formatDefectNumber } from "@stringline/domain/labels";
import { createHeading, createTable } from "../blocks.js";
import { createStatusChip } from "../chips.js";
import { TEXT } from "../theme.js";
import {
  EMPTY_CELL,
  formatDate,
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

export function createInspectionTable(content, title) {
  if (content.inspections.length === 0) return null;
  return createTable({
    heading: createHeading(title, content.branding),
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

function describeResolution({ rectification, defects, inspection }) {
  const defectNumbers = defects
    .map(({ sequenceNumber }) => formatDefectNumber(sequenceNumber))
    .join(", ");
  if (!rectification) return defectNumbers || EMPTY_CELL;
  return [
    { text: `Rectified ${formatDate(rectification.at, inspection.site.timeZone)}`, ...TEXT.value },
    {
      text:
        rectification.method === "defect" ? `${defectNumbers} closed` : "Passed a re-inspection",
      ...TEXT.caption,
    },
  ];
}

/** `findings` come from listFindings. */
export function createFindingTable(content, title, findings) {
  if (findings.length === 0) return null;
  return createTable({
    heading: createHeading(title, content.branding),
    columns: [
      { label: "Item" },
      { label: "Result", width: 60 },
      { label: "Follow-up", width: 104 },
    ],
    rows: findings.map((finding) => [
      [
        { text: formatEntryText(finding), ...TEXT.value },
        {
          text: [
            `${formatInspectionName(finding.inspection)}, item ${finding.number}`,
            !content.site && finding.inspection.site.name,
            finding.codeRef,
          ]
            .filter(Boolean)
            .join(" · "),
          ...TEXT.caption,
        },
        !finding.rectification && finding.note && { text: finding.note, ...TEXT.secondary },
      ],
      createStatusChip(finding.result),
      describeResolution(finding),
    ]),
    paddingY: 4,
  });
}
