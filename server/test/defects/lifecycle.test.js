import { randomUUID } from "node:crypto";
import { DAY_MS } from "@stringline/domain/limits";
import {
  createDefectOwnerRef,
  createEvidenceOwnerRef,
  createItemOwnerRef,
} from "@stringline/domain/ownerRef";
import { describe, expect, test } from "vitest";
import { routes } from "../../src/http/routes.js";
import {
  attachPhoto,
  createMember,
  FRAME_ITEM_IDS,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { sendTransition, setUpDefectFixture, submitForReview } from "./defectFixture.js";

const server = setUpTestServer();
const fixture = setUpDefectFixture(server);

describe("transitions", () => {
  test("records each step from open to closed in the history", async () => {
    const { inspector, contractor, raiseDefect } = fixture;
    const defectId = await raiseDefect();
    await submitForReview(contractor, defectId);
    await sendTransition(inspector, defectId, "pending_review", "closed");

    const { status, history } = await inspector.read(`/defects/${defectId}`);

    expect(status).toBe("closed");
    expect(history.map(({ type, to, byName }) => [type, to, byName])).toEqual([
      ["created", "open", "Mei Chen"],
      ["assignment", "open", "Mei Chen"],
      ["transition", "in_progress", "Dan Ruiz"],
      ["transition", "pending_review", "Dan Ruiz"],
      ["transition", "closed", "Mei Chen"],
    ]);
  });

  test("refuses a second review without evidence added since the rejection", async () => {
    const { inspector, contractor, raiseDefect } = fixture;
    const defectId = await raiseDefect();
    await submitForReview(contractor, defectId);
    await sendTransition(inspector, defectId, "pending_review", "in_progress", "One strap short");

    expect(
      (await sendTransition(contractor, defectId, "in_progress", "pending_review")).error.code,
    ).toBe("evidence_required");
  });

  test("forbids a contractor to close or edit their defect", async () => {
    const { contractor, raiseDefect } = fixture;
    const defectId = await raiseDefect();
    await submitForReview(contractor, defectId);

    expect(
      (await sendTransition(contractor, defectId, "pending_review", "closed")).error.code,
    ).toBe("forbidden");
    expect((await contractor.sendOp("defect", defectId, { severity: "low" })).error.code).toBe(
      "forbidden",
    );
  });

  test("rejects status in a defect payload", async () => {
    expect(
      (await fixture.owner.sendOp("defect", await fixture.raiseDefect(), { status: "closed" }))
        .error.code,
    ).toBe("invalid_input");
  });

  test("keeps a stale transition in a conflict notice that the contractor does not receive", async () => {
    const { owner, contractor, raiseDefect } = fixture;
    const defectId = await raiseDefect();
    await sendTransition(contractor, defectId, "open", "in_progress");

    expect(
      (await sendTransition(owner, defectId, "open", "in_progress", "Internal note")).status,
    ).toBe("conflict");
    expect((await owner.pullRecords("conflict"))[0].replaced.values.comment).toBe("Internal note");
    expect(await contractor.pullRecords("conflict")).toEqual([]);
  });

  test("lets only a manager take a defect over, and then send it for review", async () => {
    const { owner, inspector, raiseDefect } = fixture;
    const defectId = await raiseDefect();

    await inspector.patch(`/defects/${defectId}`, { contractorMembershipId: null }).expect(403);
    await owner.patch(`/defects/${defectId}`, { contractorMembershipId: null }).expect(200);
    await submitForReview(owner, defectId);

    const { history } = await owner.read(`/defects/${defectId}`);
    expect(
      history
        .filter(({ type }) => type === "assignment")
        .map(({ contractorName }) => contractorName),
    ).toEqual(["Apex Carpentry", null]);
  });

  test("refuses to assign a member who is not a contractor", async () => {
    const { owner, inspector, raiseDefect } = fixture;
    await owner
      .patch(`/defects/${await raiseDefect()}`, { contractorMembershipId: inspector.membership.id })
      .expect(404);
  });

  test("lets only a manager delete a defect", async () => {
    const { owner, inspector, raiseDefect } = fixture;
    const path = `/defects/${await raiseDefect()}`;
    await inspector.delete(path).expect(403);
    await owner.delete(path).expect(204);
    await owner.get(path).expect(404);
  });
});

describe("contractor access", () => {
  async function createHiddenRecords() {
    const { owner, inspector, projectId, siteId, raiseDefect } = fixture;
    const otherContractor = await createMember(owner, "contractor", { company: "Hidden Tiling" });
    const defectId = await raiseDefect({
      title: "Hidden defect",
      contractorMembershipId: otherContractor.membership.id,
    });
    const inspectionId = await scheduleInspection(owner, {
      projectId,
      siteId,
      inspectorId: inspector.user.id,
    });
    await startInspection(inspector, inspectionId);
    const photos = [
      await attachPhoto(inspector, createDefectOwnerRef(defectId)),
      await attachPhoto(inspector, createItemOwnerRef(inspectionId, { itemId: FRAME_ITEM_IDS[0] })),
    ];
    const mediaIds = photos.map(({ originalUrl }) => originalUrl.split("/").at(-1));
    return {
      defectId,
      ids: [defectId, inspectionId, projectId, siteId, otherContractor.membership.id, ...mediaIds],
    };
  }

  test("sends only own defects, membership, notifications and organisation in the feed", async () => {
    const { contractor, raiseDefect } = fixture;
    await createHiddenRecords();
    const defectId = await raiseDefect();

    const { records } = await contractor.pull();

    expect(records.map(({ entity, id }) => [entity, id])).toEqual([
      ["organisation", contractor.orgId],
      ["membership", contractor.membership.id],
      ["defect", defectId],
      ["notification", expect.any(String)],
    ]);
    expect(records[2].data.site).toEqual({
      id: fixture.siteId,
      name: "Lot 14",
      address: "8 Wattle St, Box Hill NSW 2765",
      accessNotes: "Gate code 4412",
      timeZone: "Australia/Sydney",
    });
  });

  test("returns no other record or file on any authenticated GET route", async () => {
    const { ids } = await createHiddenRecords();
    await fixture.raiseDefect();
    const hiddenTexts = ["Hidden", "Wattle Rise", "Northgate Homes", fixture.owner.user.email];
    const leakingPaths = [];

    for (const { path } of routes.filter(
      ({ method, access }) => method === "get" && access !== "public",
    )) {
      const hasParameter = path.includes("{");
      for (const id of hasParameter ? ids : [null]) {
        const { ok, text = "" } = await fixture.contractor
          .get(path.replace(/\{\w+\}/g, id))
          .query({ format: "csv" });
        if (ok && (hasParameter || hiddenTexts.some((hiddenText) => text.includes(hiddenText))))
          leakingPaths.push(path);
      }
    }

    expect(leakingPaths).toEqual([]);
  });

  test("rejects ops on another contractor's defect without returning it", async () => {
    const { contractor } = fixture;
    const { defectId } = await createHiddenRecords();
    const photo = {
      ownerRef: createEvidenceOwnerRef(defectId),
      originalUrl: `/media/${randomUUID()}`,
      takenAt: server.clock.now().toISOString(),
    };

    const { results, records } = await contractor.sendOps([
      contractor.createOp("defectTransition", defectId, { from: "open", to: "in_progress" }),
      contractor.createOp("defectComment", defectId, { comment: "Hello" }),
      contractor.createOp("photo", randomUUID(), photo),
    ]);

    expect(results.map(({ error }) => error.code)).toEqual(["not_found", "not_found", "not_found"]);
    expect(records).toEqual([]);
  });

  test("failure case 15: a month-old defect moves to another contractor with its photos and history", async () => {
    const { owner, inspector, contractor, raiseDefect } = fixture;
    const newContractor = await createMember(owner, "contractor", { company: "Ridge Framing" });
    server.clock.advance(-31 * DAY_MS);
    const defectId = await raiseDefect();
    const { originalUrl } = await attachPhoto(inspector, createDefectOwnerRef(defectId));
    server.clock.reset();
    const [oldFeed, newFeed] = [await contractor.pull(), await newContractor.pull()];

    await owner
      .patch(`/defects/${defectId}`, { contractorMembershipId: newContractor.membership.id })
      .expect(200);

    const findDefect = async (client, { cursor }) =>
      (await client.pull(cursor)).records.find(({ id }) => id === defectId);
    const { data } = await findDefect(newContractor, newFeed);
    expect(data.photos.map((photo) => photo.originalUrl)).toEqual([originalUrl]);
    expect(data.history.map(({ contractorName }) => contractorName)).toEqual([
      undefined,
      "another contractor",
      "Ridge Framing",
    ]);
    expect(await findDefect(contractor, oldFeed)).toMatchObject({ deleted: true, data: null });
    await newContractor.get(originalUrl).expect(200);
    await contractor.get(originalUrl).expect(404);
  });

  test("keeps a former contractor's offline comment in a conflict notice", async () => {
    const { owner, contractor, raiseDefect } = fixture;
    const defectId = await raiseDefect();
    await owner.patch(`/defects/${defectId}`, { contractorMembershipId: null }).expect(200);

    await contractor.sendOp("defectComment", defectId, { comment: "Half done" });

    expect(await owner.pullRecords("conflict")).toMatchObject([
      { kind: "reassigned", replaced: { values: { comment: "Half done" } } },
    ]);
  });

  test("sends a site's new access notes to its contractor", async () => {
    const { owner, contractor, siteId, raiseDefect } = fixture;
    await raiseDefect();
    const { cursor } = await contractor.pull();

    await owner.sendOp("site", siteId, { accessNotes: "Gate code 9001" });

    expect(
      (await contractor.pull(cursor)).records.map(({ data }) => data.site.accessNotes),
    ).toEqual(["Gate code 9001"]);
  });
});
