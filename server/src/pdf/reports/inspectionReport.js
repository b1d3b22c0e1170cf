import {
  formatCount,
  formatDefectNumber,
  OUTCOME_LABELS,
  RESULT_LABELS,
} from "@stringline/domain/labels";
import { MAX_GPS_ACCURACY_M } from "@stringline/domain/limits";
import { formatLongDate } from "../../dates.js";
import {
  createCountTiles,
  createDetailGrid,
  createHeading,
  createHeadlineCard,
  keepTogether,
} from "../blocks.js";
import { createTitle } from "../brandedDocument.js";
import { APPEARANCES, createStatusChip } from "../chips.js";
import { createTable, isLongText } from "../tables.js";
import { TEXT, TONES } from "../theme.js";
import { createChecklist } from "./checklist.js";
import { createDefectRecords } from "./defectBlock.js";
import {
  EMPTY_CELL,
  formatEntryDefects,
  formatEntryText,
  formatInspectionName,
  formatLicences,
  formatPeriod,
  formatSite,
  listEntries,
  listProjectDetails,
  listReferenceDetails,
} from "./formats.js";
import { createDeclaration, createTestSchedule, listSetupDetails } from "./selfCheck.js";
import { createSignOff } from "./signOff.js";

export const NO_INSPECTION_HEADLINE = {
  title: "No inspection has been carried out",
  detail: "There are no results to report yet.",
  ...APPEARANCES.na,
};

function getTitle(inspection) {
  const name = formatInspectionName(inspection);
  if (/(inspection|check|report)$/i.test(name))
    return /report$/i.test(name) ? name : `${name} report`;
  return `${name} ${inspection.selfCheck ? "self-check" : "inspection"} report`;
}

function formatLocation({ gpsLat, gpsLng, gpsAccuracyM, startedAt }) {
  if (gpsLat === null || gpsLng === null) return startedAt && "Not recorded";
  const coordinates = `${gpsLat.toFixed(5)}, ${gpsLng.toFixed(5)}`.replaceAll("-", "−");
  if (gpsAccuracyM === null)
    return [coordinates, { text: "\nEntered manually", color: TONES.amber.text }];
  const location = `${coordinates} (±${Math.round(gpsAccuracyM)} m)`;
  return gpsAccuracyM > MAX_GPS_ACCURACY_M
    ? [location, { text: `\nLow accuracy: over ${MAX_GPS_ACCURACY_M} m`, color: TONES.amber.text }]
    : location;
}

function createDetails(content, inspection) {
  const { template, startedAt, completedAt, site, selfCheck } = inspection;
  const projectEdition = content.project.nccEdition;
  return createDetailGrid([
    ...listProjectDetails(content),
    [selfCheck ? "Checked by" : "Inspector", inspection.inspector.name],
    [selfCheck ? "Licence" : "Registration", formatLicences(inspection)],
    [
      "Checklist",
      [`${template.name}, version ${template.version}`, template.nccEdition ?? projectEdition]
        .filter(Boolean)
        .join(" · "),
    ],
    [
      "Carried out",
      startedAt ? formatPeriod(startedAt, completedAt, site.timeZone) : "Not started",
    ],
    ["Location", formatLocation(inspection)],
    [
      "Project’s NCC edition",
      template.nccEdition && projectEdition !== template.nccEdition && projectEdition,
    ],
    ...listSetupDetails(inspection.setupValues),
    ...listReferenceDetails(content),
  ]);
}

function describeFindings(inspection) {
  const { counts, site } = inspection;
  if (inspection.status !== "completed")
    return `${counts.answered} of ${formatCount(counts.total, "item")} answered so far.`;
  const failures = listEntries(inspection).filter(({ result }) => result === "fail");
  const monitored =
    counts.monitor > 0
      ? ` ${formatCount(counts.monitor, "item is", "items are")} to be monitored.`
      : "";
  if (failures.length === 0) return `No item failed.${monitored}`;
  const failed = `${formatCount(failures.length, "item")} failed.`;
  const unresolvedCount = failures.filter(({ rectification }) => !rectification).length;
  if (unresolvedCount > 0)
    return `${failed} ${formatCount(unresolvedCount, "is", "are")} still to be rectified.${monitored}`;
  const date = formatLongDate(
    failures
      .map(({ rectification }) => rectification.at)
      .sort()
      .at(-1),
    site.timeZone,
  );
  const [{ defects, rectification }] = failures;
  if (failures.length > 1) return `${failed} All were rectified by ${date}.${monitored}`;
  if (rectification.method === "reinspection")
    return `${failed} It passed a re-inspection on ${date}.${monitored}`;
  const subject =
    defects.length === 1
      ? `Its defect, ${formatDefectNumber(defects[0].sequenceNumber)}, was`
      : "Its defects were";
  return `${failed} ${subject} rectified and closed on ${date}.${monitored}`;
}

/** `counts` holds the number of each result. */
export function createResultTiles(counts) {
  return createCountTiles(
    Object.entries({ ...RESULT_LABELS, na: "Not applicable" }).map(([result, label]) => ({
      label,
      count: counts[result],
      tone: APPEARANCES[result].tone,
    })),
  );
}

function createOutcome({ branding }, inspection) {
  const { outcome, status, completedAt, site } = inspection;
  const headline =
    status === "completed"
      ? {
          title: `${OUTCOME_LABELS[outcome] ?? "Condition recorded"} on ${formatLongDate(completedAt, site.timeZone)}`,
          ...APPEARANCES[outcome ?? "completed"],
        }
      : { title: "Not completed", tone: TONES.amber, icon: "alert" };
  return keepTogether(
    createHeading("Outcome", branding),
    createHeadlineCard({ ...headline, detail: describeFindings(inspection) }),
    createResultTiles(inspection.counts),
  );
}

function createAttentionTable({ branding }, inspection) {
  const entries = ["fail", "monitor"].flatMap((result) =>
    listEntries(inspection).filter((entry) => entry.result === result),
  );
  if (entries.length === 0) return null;
  const summariseNote = (note) => (isLongText(note) ? "See the note in the checklist." : note);
  return createTable({
    heading: createHeading(
      entries.every(({ rectification }) => rectification)
        ? "Failed, then rectified"
        : "Needs attention",
      branding,
    ),
    columns: [
      { label: "No.", width: 22 },
      { label: "Item" },
      { label: "Reference", width: 76 },
      { label: "Result", width: 58 },
      { label: "Defect", width: 72 },
    ],
    rows: entries.map((entry) => [
      entry.number,
      [
        { text: formatEntryText(entry), bold: true },
        entry.note && { text: summariseNote(entry.note), ...TEXT.secondary },
      ],
      entry.codeRef ?? EMPTY_CELL,
      createStatusChip(entry.result),
      formatEntryDefects(entry),
    ]),
  });
}

function layOutInspection(report, inspection, index) {
  const { content } = report;
  const defects = content.defects.filter(({ inspectionId }) => inspectionId === inspection.id);
  return {
    pageBreak: index > 0 ? "before" : undefined,
    stack: [
      createTitle(getTitle(inspection), formatSite(inspection.site)),
      createDetails(content, inspection),
      createOutcome(content, inspection),
      createAttentionTable(content, inspection),
      createTestSchedule(content, inspection),
      createDeclaration(report, inspection),
      index === 0 && createSignOff(report),
      createChecklist(report, inspection),
      createDefectRecords(report, defects),
    ],
  };
}

export function layOutInspectionReport(report) {
  const { inspections } = report.content;
  if (inspections.length === 0)
    return {
      title: "Inspection report",
      content: [
        createDetailGrid(listProjectDetails(report.content)),
        createHeading("Outcome", report.content.branding),
        createHeadlineCard(NO_INSPECTION_HEADLINE),
        createSignOff(report),
      ],
    };
  return {
    title: inspections.length === 1 ? getTitle(inspections[0]) : "Inspection report",
    hasTitle: false,
    content: inspections.map((inspection, index) => layOutInspection(report, inspection, index)),
  };
}
