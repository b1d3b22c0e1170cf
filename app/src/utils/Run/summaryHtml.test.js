import { getRunState } from "./runState";
import { createSummaryHtml } from "./summaryHtml";

function renderSummary(failureCount, note) {
  const items = Array.from({ length: failureCount }, (value, index) => ({
    id: `item-${index}`,
    text: `Check ${index}`,
  }));
  const inspection = {
    completedAt: "2027-01-11T22:15:00.000Z",
    sectionInstances: [],
    results: items.map(({ id }) => ({ itemId: id, result: "fail", note })),
    photos: [],
    voiceNotes: [],
  };
  return createSummaryHtml({
    runState: getRunState({ getRecord: () => inspection, listRecords: () => [] }),
    template: { name: "Frame", sections: [{ items }] },
    organisation: { name: "Harbourline Certifiers" },
  });
}

test("escapes markup in a note", () => {
  expect(renderSummary(1, "Gap <img src=x> 5 mm")).toContain("Gap &lt;img src=x&gt; 5 mm");
});

test("counts the findings that do not fit on the page", () => {
  expect(renderSummary(15, "Missing")).toContain("5 more items will be in the full report.");
});
