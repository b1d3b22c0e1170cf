import { existsSync } from "node:fs";
import { devNull } from "node:os";
import { createDefectOwnerRef, createItemOwnerRef, getMediaId } from "@stringline/domain/ownerRef";
import { STATUTORY_DISCLAIMER } from "@stringline/domain/reportRules";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { createReport, drawLogo } from "../../dev/reportWorkflow.js";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import preparePrintImagesJob from "../../src/jobs/preparePrintImagesJob.js";
import { renderPool } from "../../src/pdf/renderPool.js";
import { PAGE_MARGIN, PAGE_WIDTH } from "../../src/pdf/theme.js";
import { attachPhoto, createDefect, createOwner, FRAME_ITEM_IDS } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import {
  closeDefect,
  readPreview,
  runElectricalSelfCheck,
  runFrameInspection,
} from "./reportFixtures.js";

const MULTILINGUAL_NOTE = "Thiếu đai neo 缺少固定带 مسمار ≥ 1200 mm ผนัง קיר कमल 김 👍";
const LONG_NOTE = `${"W".repeat(300)} ${"stud ".repeat(1900)}LASTWORD`;
const EXIF_ROTATE_90 = 6;

const server = setUpTestServer();
let owner, run;

async function addPhotos(inspectionId) {
  const ownerRef = createItemOwnerRef(inspectionId, { itemId: "bracing" });
  const sideways = await sharp(await drawSitePhoto("frame", { width: 640, height: 480 }))
    .withMetadata({ orientation: EXIF_ROTATE_90 })
    .toBuffer();
  await attachPhoto(owner, ownerRef, { bytes: sideways, caption: "North wall" });
  await attachPhoto(owner, ownerRef, {
    annotatedUrl: await owner.upload(await drawSitePhoto("roof", { width: 500, height: 250 })),
  });
}

beforeAll(async () => {
  owner = await createOwner(server);
  const logoUrl = await owner.upload(await drawLogo(), { kind: "logo" });
  await owner
    .patch("/organisation", { logoUrl, footer: "Level 2, Quay St", abn: "11223491505" })
    .expect(200);
  const results = {
    bracing: { result: "fail", note: MULTILINGUAL_NOTE },
    plans: { result: "pass", note: LONG_NOTE },
    condition: { result: "monitor", note: "Plates damp" },
  };
  run = await runFrameInspection(owner, owner, { results, beforeCompletion: addPhotos });
  const closedId = await createDefect(owner, {
    siteId: run.siteId,
    inspectionId: run.inspectionId,
    itemId: "bracing",
  });
  await attachPhoto(owner, createDefectOwnerRef(closedId));
  await closeDefect(owner, closedId);
  await createDefect(owner, {
    siteId: run.siteId,
    title: "Cracked tile",
    severity: "low",
    trade: "Tiler",
    dueDate: "2020-03-15",
  });
});

const previewSiteReport = async (type) =>
  readPreview(owner, await createReport(owner, type, { siteId: run.siteId }));

describe("inspection report", () => {
  let pdf;

  beforeAll(async () => {
    pdf = await readPreview(
      owner,
      await createReport(
        owner,
        "inspection",
        { inspectionId: run.inspectionId },
        { statutoryReference: "OC 0042/2027" },
      ),
    );
  });

  test("opens with the outcome, the location and the cited certificate", () => {
    for (const expected of [
      "Frame inspection report",
      "Not satisfactory on",
      "−33.64210, 150.89640 (±6 m)",
      "OC 0042/2027",
    ])
      expect(pdf.pages[0].text).toContain(expected);
    expect(pdf.text).toContain(STATUTORY_DISCLAIMER);
  });

  test("carries the logo, footer, page number and draft mark on every page", () => {
    pdf.pages.forEach(({ text, imageSizes }, index) => {
      expect(text).toContain("Level 2, Quay St · ABN 11 223 491 505");
      expect(text).toContain(`R-0001 · Page ${index + 1} of ${pdf.pages.length}`);
      expect(text).toContain("DRAFT");
      expect(imageSizes).toContainEqual([400, 400]);
    });
  });

  test("failure case 17: prints Vietnamese, Chinese, Arabic, Thai, Hebrew, Hindi, Korean, emoji and ≥", () => {
    for (const expected of [
      "Thiếu đai neo",
      "缺少固定带",
      "مسمار",
      "≥",
      "ผนัง",
      "קיר",
      "कमल",
      "김",
      "👍",
    ])
      expect(pdf.text.normalize("NFKC")).toContain(expected);
    expect(pdf.text).not.toContain("\0");
  });

  test("prints all of a note longer than a page, within the margins", () => {
    expect(pdf.text.match(/stud /g).length).toBeGreaterThanOrEqual(1900);
    expect(pdf.text).toContain("LASTWORD");
    const items = pdf.pages
      .flatMap((page) => page.items)
      .filter(({ str }) => str.trim() && str !== "DRAFT");
    expect(
      Math.max(...items.map(({ transform, width }) => transform[4] + width)),
    ).toBeLessThanOrEqual(PAGE_WIDTH - PAGE_MARGIN + 1);
  });

  test("failure case 5: prints a portrait photo upright, and the annotated copy of a marked-up one", () => {
    const imageSizes = pdf.pages.flatMap((page) => page.imageSizes);

    expect(imageSizes).toContainEqual([480, 640]);
    expect(imageSizes).toContainEqual([500, 250]);
  });
});

test("open defects report counts by trade and age, and leaves out closed defects", async () => {
  const { text } = await previewSiteReport("open_defects");

  for (const expected of [
    "1 defect is not closed",
    "Tiler 1",
    "Up to 7 days 1",
    "15 Mar 2020 (overdue)",
  ])
    expect(text).toContain(expected);
  expect(text).not.toContain("Tie-down");
});

test("resolved defects report shows found and fixed photos, the history and the closure", async () => {
  const { text } = await previewSiteReport("resolved_defects");

  for (const expected of [
    "1 defect rectified and closed",
    "Found ·",
    "Fixed ·",
    "Pending review",
    "by Grace Holloway",
    "Same day",
  ])
    expect(text).toContain(expected);
});

test("certificate is one page with its scope, monitored items and rectifications", async () => {
  const { text, pages } = await previewSiteReport("certificate");

  expect(pages).toHaveLength(1);
  for (const expected of [
    "Inspected, with no failure outstanding",
    "Plates damp",
    "(D-0001)",
    STATUTORY_DISCLAIMER,
  ])
    expect(text).toContain(expected);
});

test("compliance report lists results by code reference and what is outstanding", async () => {
  const { text } = await previewSiteReport("compliance");

  for (const expected of [
    "1 defect outstanding",
    "Results by code reference",
    "AS 1684.2",
    "Cracked tile",
  ])
    expect(text).toContain(expected);
});

test("compliance report counts the passed items", async () => {
  expect((await previewSiteReport("compliance")).text).toMatch(
    new RegExp(`${FRAME_ITEM_IDS.length - 2} ?Pass`),
  );
});

test("self-check report has the set-up values, a row per circuit and the declaration", async () => {
  const { text } = await readPreview(
    owner,
    await createReport(owner, "inspection", { inspectionId: await runElectricalSelfCheck(owner) }),
  );

  for (const expected of [
    "MFT-20417",
    "3 Aug 2026",
    "Schedule of test results",
    "I tested this installation",
    "licence 444444C",
  ])
    expect(text).toContain(expected);
  expect(text).toMatch(/Kitchen power 2\.5 mm² C16 RCBO .*0\.2 MΩ Fail Retest 480 MΩ/);
});

test("the sweep prepares the print image of a recent photo", async () => {
  const { dataSource, mediaStore } = server.dependencies;
  const id = getMediaId(await owner.upload(await drawSitePhoto("slab")));

  await preparePrintImagesJob.handle(server.dependencies);

  expect(
    existsSync(`${mediaStore.getPath(await dataSource.manager.findOneBy("media", { id }))}.print`),
  ).toBe(true);
});

test("the warm-up layout renders", async () => {
  expect(
    await renderPool.runTask({ layout: "warmUp", imageSources: [], outputPath: devNull }),
  ).toBeGreaterThan(0);
});
