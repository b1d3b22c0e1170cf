import { groupBy } from "@stringline/domain/collections";
import { RESULT_LABELS } from "@stringline/domain/labels";
import { formatLimit, formatReading } from "@stringline/domain/measurement";
import { formatCalendarDate, formatDateTime } from "../../dates.js";
import { chunkItems, createHeading, keepTogether } from "../blocks.js";
import { APPEARANCES, createStatusChip } from "../chips.js";
import { createTable } from "../tables.js";
import { TEXT, TONES } from "../theme.js";
import { EMPTY_CELL } from "./formats.js";
import { createSignatureBlock } from "./signOff.js";

const MAX_TEST_COLUMNS = 7;

function hasValue(value) {
  return value !== null && value !== undefined && value !== "";
}

export function formatOptionalReading(measurement, value) {
  return hasValue(value) ? formatReading(measurement ?? {}, value) : null;
}

export function listSetupDetails(setupValues) {
  const isCalendarDate = (value) =>
    /^\d{4}-\d\d-\d\d$/.test(value) && new Date(value).toJSON()?.startsWith(value);
  return setupValues.map(({ label, type, value }) => [
    label,
    type === "date" && isCalendarDate(value) ? formatCalendarDate(value) : value,
  ]);
}

function createResultCell(entry) {
  if (!entry?.result) return EMPTY_CELL;
  const { result, measurement, rectification } = entry;
  const reading = formatOptionalReading(measurement, entry.measuredValue);
  const retest = formatOptionalReading(measurement, entry.retestValue);
  return {
    fontSize: 8.5,
    stack: [
      reading && { text: reading, ...TEXT.value },
      { text: RESULT_LABELS[result], bold: true, color: APPEARANCES[result].tone.text },
      retest && { text: `Retest\n${retest}`, ...TEXT.value },
      rectification && { text: "Rectified", bold: true, color: TONES.green.text },
    ],
  };
}

function createColumnLabel({ number, text, measurement }) {
  const limit = measurement && formatLimit(measurement);
  return [
    measurement?.label ?? (text.length <= 48 ? text : `Item ${number}`),
    { text: limit ? `\n${limit}` : "", bold: false },
  ];
}

/** One row per instance of a repeatable section, and a column per item. */
function listInstanceTables(instances) {
  const items = [
    ...groupBy(
      instances.flatMap(({ entries }) => entries),
      (entry) => entry.number,
    ).values(),
  ].map(([entry]) => entry);
  const setupLabels = [
    ...new Set(instances.flatMap(({ setupValues }) => setupValues.map(({ label }) => label))),
  ];
  const instanceLabel = [
    instances[0].instanceLabel ?? instances[0].title,
    ...setupLabels.map((label) => ({ text: `\n${label}`, bold: false })),
  ];
  const tableCount = Math.ceil(items.length / MAX_TEST_COLUMNS);
  return chunkItems(items, Math.ceil(items.length / tableCount)).map((columnItems) => ({
    columns: [
      { label: instanceLabel, width: 84 },
      ...columnItems.map((item) => ({ label: createColumnLabel(item) })),
    ],
    rows: instances.map(({ instanceName, setupValues, entries }) => [
      [
        { text: instanceName, bold: true },
        ...setupLabels.map((label) => ({
          text: Object.fromEntries(listSetupDetails(setupValues))[label] ?? EMPTY_CELL,
          ...TEXT.caption,
        })),
      ],
      ...columnItems.map((item) =>
        createResultCell(entries.find(({ number }) => number === item.number)),
      ),
    ]),
  }));
}

function listReadingTables(entries) {
  if (entries.length === 0) return [];
  const columns = [
    { label: "Test" },
    { label: "Limit", width: 78 },
    { label: "Reading", width: 62 },
    { label: "Retest", width: 62 },
    { label: "Result", width: 58 },
  ];
  const rows = entries.map(({ text, measurement, measuredValue, retestValue, result }) => [
    measurement.label ?? text,
    formatLimit(measurement) ?? EMPTY_CELL,
    ...[measuredValue, retestValue].map((value) => ({
      text: formatOptionalReading(measurement, value) ?? EMPTY_CELL,
      ...TEXT.value,
    })),
    createStatusChip(result),
  ]);
  return [{ columns, rows }];
}

export function createTestSchedule({ branding }, { sections, selfCheck }) {
  const isInstance = ({ instanceName }) => instanceName !== null;
  const hasTests = ({ entries, setupValues }) =>
    selfCheck || setupValues.length > 0 || entries.some(({ measurement }) => measurement);
  const instanceGroups = [
    ...groupBy(sections.filter(isInstance), (section) => section.sectionId).values(),
  ].filter((instances) => instances.some(hasTests));
  const readings = sections
    .filter((section) => !isInstance(section))
    .flatMap(({ entries }) =>
      entries.filter((entry) => entry.measurement && hasValue(entry.measuredValue)),
    );
  return [
    ...instanceGroups.flatMap(listInstanceTables),
    ...listReadingTables(selfCheck ? readings : []),
  ].map((table, index) => ({
    ...createTable({
      ...table,
      heading: index === 0 && createHeading("Schedule of test results", branding),
    }),
    margin: [0, index === 0 ? 0 : 10, 0, 0],
  }));
}

export function createDeclaration({ content, images }, { declaration, site }) {
  if (!declaration) return null;
  const { text, name, licenceNumber, signatureUrl, signedAt } = declaration;
  const signature = createSignatureBlock({
    image: images.get(signatureUrl),
    name,
    role: licenceNumber && `licence ${licenceNumber}`,
    detail: `Signed ${formatDateTime(signedAt, site.timeZone)}`,
  });
  return keepTogether(createHeading("Declaration", content.branding), {
    columns: [{ text }, signature],
    columnGap: 24,
  });
}
