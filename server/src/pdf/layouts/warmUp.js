import { createBrandedDocument } from "../brandedDocument.js";
import { createChecklist } from "../reports/checklist.js";
import { COLOURS } from "../theme.js";
// Loads the modules of every report type.
import "./report.js";

const ENTRY_COUNT = 400;
const TIME_ZONE = "Australia/Sydney";

/** A checklist that nobody sees. Rendering it compiles the code that a report runs. */
export default function createWarmUpDefinition(data, images) {
  const branding = { name: "Stringline", colour: COLOURS.text };
  const entries = Array.from({ length: ENTRY_COUNT }, (value, index) => ({
    number: String(index + 1),
    text: "Item",
    note: index % 10 === 0 ? "A note that wraps. ".repeat(8) : "",
    result: "pass",
    defects: [],
    photos: index % 2 === 0 ? [{ takenAt: 0 }] : [],
  }));
  return createBrandedDocument({
    branding,
    images,
    title: "Title",
    subtitle: "Subtitle",
    reference: "Reference",
    dateLine: "Date",
    content: createChecklist(
      { content: { branding }, images },
      { sections: [{ title: "Section", entries }], site: { timeZone: TIME_ZONE } },
    ),
  });
}
