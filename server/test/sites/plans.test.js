import { mkdtempDisposable, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MEGABYTE } from "@stringline/domain/limits";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { drawPlanPdf } from "../../dev/siteDrawings.js";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { createDocument, uploadVersion } from "../../dev/siteRecords.js";
import { runPlanRenderer } from "../../src/integrations/planRenderer/runPlanRenderer.js";
import { createDefect, createMember, createOwner, createSite } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
const TEXT_BYTES = Buffer.from("Certificate of compliance");
let staff, inspector, contractor, projectId, siteId;

beforeAll(async () => {
  const owner = await createOwner(server);
  [staff, inspector, contractor] = await Promise.all(
    ["staff", "inspector", "contractor"].map((role) => createMember(owner, role)),
  );
  ({ projectId, siteId } = await createSite(staff));
});

function createCertificate() {
  return createDocument(staff, { projectId, kind: "certificate", bytes: TEXT_BYTES });
}

async function readVersion(documentId) {
  return (await inspector.read(`/documents/${documentId}`)).versions.at(-1);
}

async function readImage(client, url) {
  return sharp((await client.get(url).expect(200)).body);
}

describe("plans", () => {
  let plan, defectId, planPosition;

  beforeAll(async () => {
    plan = await createDocument(staff, {
      projectId,
      bytes: await drawPlanPdf({ pageSize: "A1", sheets: [{}, {}] }),
    });
    planPosition = {
      documentId: plan.documentId,
      versionId: plan.versionId,
      page: 2,
      x: 0.5,
      y: 0.5,
    };
    defectId = await createDefect(inspector, {
      siteId,
      planPosition,
      contractorMembershipId: contractor.membership.id,
    });
    await server.runJobs();
  });

  const readPosition = async () => (await contractor.read(`/defects/${defectId}`)).planPosition;

  test("renders each A1 page at 150 dpi, with its linework", async () => {
    const { rendering } = await readVersion(plan.documentId);
    const page = await readImage(inspector, rendering.pages[1].url);

    expect(rendering).toMatchObject({
      status: "ready",
      pageCount: 2,
      pages: [{ width: 4960 }, { width: 4960, height: 3503 }],
    });
    expect(
      (await page.extract({ left: 0, top: 0, width: 600, height: 600 }).raw().toBuffer()).some(
        (value) => value < 80,
      ),
    ).toBe(true);
  });

  test("lets a contractor read the crop, and neither the plan nor its pages", async () => {
    const { cropUrl, planTitle } = await readPosition();
    const [page] = (await readVersion(plan.documentId)).rendering.pages;

    expect(planTitle).toBe("Ground floor plan, version 1, page 2");
    expect(await (await readImage(contractor, cropUrl)).metadata()).toMatchObject({
      format: "jpeg",
      width: 1200,
      height: 800,
    });
    for (const url of [plan.fileUrl, page.url, page.thumbnailUrl])
      await contractor.get(url).expect(404);
    expect(await contractor.pullRecords("document")).toEqual([]);
  });

  test("crops again when the pin moves", async () => {
    const { cropUrl } = await readPosition();

    await inspector
      .patch(`/defects/${defectId}`, { planPosition: { ...planPosition, x: 0, y: 1 } })
      .expect(200);
    await server.runJobs();

    expect(await readPosition()).toMatchObject({
      x: 0,
      cropUrl: expect.not.stringContaining(cropUrl),
    });
    await contractor.get((await readPosition()).cropUrl).expect(200);
  });

  test("keeps a pin on its version when an image supersedes it", async () => {
    const before = await readPosition();
    const version = await uploadVersion(
      staff,
      await drawSitePhoto("frame", { width: 400, height: 300 }),
      "plan.jpg",
      "image/jpeg",
    );

    await staff.patch(`/documents/${plan.documentId}`, { versions: [version] }).expect(200);
    await server.runJobs();

    expect((await readVersion(plan.documentId)).rendering.pages).toMatchObject([
      { width: 400, height: 300 },
    ]);
    expect(await readPosition()).toEqual(before);
  });

  test.each([
    ["password_protected", () => drawPlanPdf({ userPassword: "secret" })],
    ["damaged", async () => (await drawPlanPdf()).subarray(0, 600)],
    ["unsupported", () => TEXT_BYTES],
  ])("reports %s, and still serves the file", async (errorCode, createBytes) => {
    const { documentId, fileUrl } = await createDocument(staff, {
      projectId,
      bytes: await createBytes(),
    });

    await server.runJobs();

    expect((await readVersion(documentId)).rendering).toEqual({ status: "failed", errorCode });
    await inspector.get(fileUrl).expect(200);
  });

  test("queues rendering when a document's kind changes to plan", async () => {
    const { documentId } = await createCertificate();

    await staff.patch(`/documents/${documentId}`, { kind: "plan" }).expect(200);

    expect((await readVersion(documentId)).rendering).toEqual({ status: "pending" });
  });

  test.each([{ timeoutMs: 1 }, { maxResidentBytes: MEGABYTE }])(
    "kills the renderer at %o",
    async (limits) => {
      await using directory = await mkdtempDisposable(join(tmpdir(), "stringline-plan-"));
      const inputPath = join(directory.path, "plan.pdf");
      await writeFile(inputPath, await drawPlanPdf());

      const result = await runPlanRenderer(
        { inputPath, contentType: "application/pdf", outputDirectory: directory.path },
        limits,
      );

      expect(result).toEqual({ errorCode: "too_complex" });
    },
  );
});
