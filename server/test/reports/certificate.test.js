import { MAX_TITLE_LENGTH } from "@stringline/domain/limits";
import { STATUTORY_DISCLAIMER } from "@stringline/domain/reportRules";
import { expect, test } from "vitest";
import { createReport, requestSignature, submitAndSign } from "../../dev/reportWorkflow.js";
import {
  completeInspection,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { readPreview } from "./reportFixtures.js";

const LONGEST_TEXT = "Harbourline and partners ".repeat(20).slice(0, MAX_TITLE_LENGTH - 1);
const MAX_CONTACT_SIGNATURES = 6;

const server = setUpTestServer();

/** Returns the id of a draft certificate whose one inspection has `itemCount` monitored items. */
async function createCertificate(owner, itemCount, site) {
  const items = Array.from({ length: itemCount }, (value, index) => ({
    id: `item-${index}`,
    text: `Member ${index + 1} is dry`,
    risk: "low",
  }));
  const templateId = await owner.createRecord("template", {
    name: "Frame",
    inspectionType: "Frame",
    sections: [{ id: "frame", title: "Frame", items }],
  });
  const inspectionId = await scheduleInspection(owner, { templateId, ...site });
  await startInspection(owner, inspectionId);
  await owner.applyOps(
    items.map(({ id }) =>
      owner.createOp("itemResult", inspectionId, { itemId: id, result: "monitor", note: "" }),
    ),
  );
  await completeInspection(owner, inspectionId);
  return createReport(owner, "certificate", { inspectionId });
}

async function previewCertificate(itemCount) {
  const owner = await createOwner(server);
  return readPreview(owner, await createCertificate(owner, itemCount));
}

const countItems = (text) => text.match(/Member \d+ is dry/g).length;

test("prints 15 items on one page, with no schedule", async () => {
  const { pages, text } = await previewCertificate(15);

  expect(pages).toHaveLength(1);
  expect(countItems(text)).toBe(15);
});

test("counts the items that do not fit on the first page, above its sign-off", async () => {
  const [{ text }] = (await previewCertificate(200)).pages;

  expect(text).toContain(`Also ${200 - countItems(text)} items to be monitored`);
  expect(text).toContain(STATUTORY_DISCLAIMER);
});

test("lists every item in a schedule from the second page", async () => {
  const [, ...schedulePages] = (await previewCertificate(200)).pages;

  expect(schedulePages[0].text).toContain("This schedule forms part of the certificate");
  expect(countItems(schedulePages.map(({ text }) => text).join(" "))).toBe(200);
});

test("stays one page with the longest names and the most contact signatures", async () => {
  const owner = await createOwner(server);
  await owner.patch("/organisation", { name: LONGEST_TEXT, footer: LONGEST_TEXT }).expect(200);
  const site = await createSite(owner);
  await owner.applyOps([
    owner.createOp("project", site.projectId, { name: LONGEST_TEXT, client: LONGEST_TEXT }),
    owner.createOp("site", site.siteId, {
      name: LONGEST_TEXT,
      address: `8 ${LONGEST_TEXT.slice(2)}`,
    }),
  ]);
  const reportId = await createCertificate(owner, 20, site);
  await submitAndSign(reportId, owner);
  for (let index = 0; index < MAX_CONTACT_SIGNATURES; index += 1)
    await requestSignature(owner, reportId, { name: `Contact ${index}`, contactRole: "client" });

  const { pages, text } = await readPreview(owner, reportId);

  expect(pages[0].text).toContain("Signed by 7 people");
  expect(pages[0].text).toContain(STATUTORY_DISCLAIMER);
  expect(text).toContain("Contact 5, client");
});
