import { randomUUID } from "node:crypto";
import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { FRAME_TEMPLATE_ID } from "../../dev/apiClient.js";
import {
  answerFrameItems,
  attachPhoto,
  completeInspection,
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let manager, inspector, colleague, contractor, site, inspectionId;

beforeAll(async () => {
  const owner = await createOwner(server);
  [manager, inspector, colleague, contractor] = await Promise.all(
    ["manager", "inspector", "inspector", "contractor"].map((role) => createMember(owner, role)),
  );
  site = await createSite(manager);
});

beforeEach(async () => {
  inspectionId = await scheduleInspection(manager, { ...site, inspectorId: inspector.user.id });
});

const FAILED = { result: "fail", note: "Missing" };
const readInspection = (id = inspectionId) => manager.read(`/inspections/${id}`);
const sendChange = (client, payload) => client.sendOp("inspection", inspectionId, payload);
const sendResult = (client, payload, baseVersion = 0) =>
  client.sendOp(
    "itemResult",
    inspectionId,
    { itemId: "bracing", note: "", ...payload },
    { baseVersion },
  );
const readBracing = async () =>
  (await readInspection()).results.find(({ itemId }) => itemId === "bracing");
const listConflicts = async (client) =>
  (await client.pullRecords("conflict")).filter(({ recordId }) => recordId === inspectionId);

function sendBooking(client, overrides, id = randomUUID()) {
  const booking = {
    ...site,
    templateId: FRAME_TEMPLATE_ID,
    inspectorId: client.user.id,
    scheduledStart: server.clock.now().toISOString(),
    durationMin: 30,
  };
  return client.sendOp("inspection", id, { ...booking, ...overrides });
}

async function finishInspection(resultsByItemId, completion) {
  await startInspection(inspector, inspectionId);
  await answerFrameItems(inspector, inspectionId, resultsByItemId);
  await completeInspection(inspector, inspectionId, completion);
}

function createDeclaration(client) {
  return {
    text: "True and correct.",
    name: client.user.name,
    licenceNumber: "000001C",
    signatureUrl: `/media/${randomUUID()}`,
    signedAt: server.clock.now().toISOString(),
  };
}

describe("booking", () => {
  test("forbids an inspector without the schedule permission", async () => {
    expect((await sendBooking(inspector)).error.code).toBe("forbidden");
  });

  test("lets an inspector create and start a self-check in one op", async () => {
    const id = randomUUID();
    await sendBooking(
      inspector,
      { selfCheck: true, status: "in_progress", templateVersion: 1 },
      id,
    );

    expect(await readInspection(id)).toMatchObject({ status: "in_progress", selfCheck: true });
  });

  test("forbids a self-check for another member", async () => {
    expect(
      (await sendBooking(inspector, { selfCheck: true, inspectorId: colleague.user.id })).error
        .code,
    ).toBe("forbidden");
  });

  test("rejects a contractor as the inspector", async () => {
    expect((await sendBooking(manager, { inspectorId: contractor.user.id })).error.code).toBe(
      "not_found",
    );
  });

  test("rejects a site of another project", async () => {
    const { projectId } = await createSite(manager);

    expect((await sendBooking(manager, { projectId })).error.code).toBe("invalid_input");
  });

  test("rejects an unknown templateId", async () => {
    expect((await sendBooking(manager, { templateId: randomUUID() })).error.code).toBe("not_found");
  });

  test.each([[{ durationMin: 15 }], [{ status: "cancelled" }]])(
    "forbids the assignee to send %o",
    async (payload) => {
      expect((await sendChange(inspector, payload)).error.code).toBe("forbidden");
    },
  );

  test("rejects a change of site after the start", async () => {
    await startInspection(inspector, inspectionId);

    expect((await sendChange(manager, await createSite(manager))).error.code).toBe(
      "immutable_field",
    );
  });

  test("rejects deletion", async () => {
    expect((await manager.sendOp("inspection", inspectionId, {}, { op: "delete" })).status).toBe(
      "rejected",
    );
  });
});

describe("start", () => {
  test("forbids a manager who is not the assignee", async () => {
    expect(
      (await sendChange(manager, { status: "in_progress", templateVersion: 1 })).error.code,
    ).toBe("forbidden");
  });

  test("rejects a templateVersion that does not exist", async () => {
    expect(
      (await sendChange(inspector, { status: "in_progress", templateVersion: 99 })).error.code,
    ).toBe("not_found");
  });

  test("keeps the first startedAt when a second device starts too", async () => {
    await startInspection(inspector, inspectionId, { startedAt: "2026-01-05T00:00:00.000Z" });
    await startInspection(inspector.createSecondDevice(), inspectionId);

    expect((await readInspection()).startedAt).toBe("2026-01-05T00:00:00.000Z");
  });

  test("rejects a result before the start", async () => {
    expect((await sendResult(inspector, { result: "pass" })).error.code).toBe(
      "inspection_not_started",
    );
  });
});

describe("work in progress", () => {
  beforeEach(() => startInspection(inspector, inspectionId));

  test("rejects gpsLat without gpsLng", async () => {
    expect((await sendChange(inspector, { gpsLat: -33.6 })).error.code).toBe("invalid_input");
  });

  test("clears gpsAccuracyM when coordinates arrive without it", async () => {
    await sendChange(inspector, { gpsLat: -33.6, gpsLng: 150.8, gpsAccuracyM: 400 });
    await sendChange(inspector, { gpsLat: -33.7, gpsLng: 150.9 });

    expect(await readInspection()).toMatchObject({ gpsLat: -33.7, gpsAccuracyM: null });
  });

  test("merges section instances from two devices by id", async () => {
    const createInstances = (name) => ({
      sectionInstances: [{ id: randomUUID(), sectionId: "circuits", name }],
    });
    await sendChange(inspector, createInstances("Lights"));
    await sendChange(manager, createInstances("Oven"));

    expect((await readInspection()).sectionInstances.map(({ name }) => name)).toEqual([
      "Lights",
      "Oven",
    ]);
  });

  test("rejects a 501st section instance", async () => {
    const createInstances = (length) => ({
      sectionInstances: Array.from({ length }, () => ({
        id: randomUUID(),
        sectionId: "circuits",
        name: "Lights",
      })),
    });
    await sendChange(inspector, createInstances(500));

    expect((await sendChange(inspector, createInstances(1))).error.code).toBe("too_large");
  });

  test("forbids a result from an inspector who is not the assignee", async () => {
    expect((await sendResult(colleague, { result: "pass" })).error.code).toBe("forbidden");
  });

  test.each([[{ itemId: "absent" }], [{ instanceId: randomUUID() }]])(
    "rejects a result outside the checklist: %#",
    async (identity) => {
      expect((await sendResult(inspector, { result: "pass", ...identity })).error.code).toBe(
        "unknown_item",
      );
    },
  );

  test("forbids a manager to complete for the assignee", async () => {
    await answerFrameItems(manager, inspectionId);

    expect((await sendChange(manager, { status: "completed" })).error.code).toBe("forbidden");
  });

  test("forbids a manager to sign the assignee's declaration", async () => {
    expect(
      (await sendChange(manager, { declaration: createDeclaration(manager) })).error.code,
    ).toBe("forbidden");
  });

  describe("field copy", () => {
    test("keeps the assignee's result over a manager's that arrives later", async () => {
      await sendResult(inspector, FAILED);

      expect((await sendResult(manager, { result: "pass" })).status).toBe("conflict");
      expect(await readBracing()).toMatchObject(FAILED);
    });

    test("replaces a manager's result and sends both copies to both users", async () => {
      await sendResult(manager, { result: "pass" });
      await sendResult(inspector, FAILED);

      const expectedConflict = {
        kind: "itemResult",
        kept: { values: FAILED },
        replaced: { values: { result: "pass" } },
      };
      expect(await readBracing()).toMatchObject(FAILED);
      expect(await listConflicts(manager)).toMatchObject([expectedConflict]);
      expect(await listConflicts(inspector)).toMatchObject([expectedConflict]);
    });

    test("applies a manager's result on the current baseVersion", async () => {
      await sendResult(inspector, FAILED);

      expect((await sendResult(manager, { result: "pass" }, 1)).status).toBe("applied");
    });

    test("applies successive results from one device on the same baseVersion", async () => {
      await sendResult(inspector, FAILED);

      expect((await sendResult(inspector, { result: "pass" })).status).toBe("applied");
    });

    test("raises no conflict for equal values", async () => {
      await sendResult(inspector, FAILED);

      expect((await sendResult(manager, FAILED)).status).toBe("applied");
    });
  });
});

describe("changed meanwhile", () => {
  const startOffline = () => sendChange(inspector, { status: "in_progress", templateVersion: 1 });

  test("failure case 19: stores a former assignee's result and photo, with one notice each", async () => {
    await sendChange(manager, { inspectorId: colleague.user.id });
    await startOffline();
    await sendResult(inspector, FAILED);
    const photo = {
      ownerRef: createItemOwnerRef(inspectionId, { itemId: "bracing" }),
      originalUrl: `/media/${randomUUID()}`,
      takenAt: server.clock.now().toISOString(),
    };
    await inspector.sendOp("photo", randomUUID(), photo);

    expect(await readInspection()).toMatchObject({
      results: [FAILED],
      photos: [{ originalUrl: photo.originalUrl }],
    });
    for (const client of [inspector, manager, colleague])
      expect(await listConflicts(client)).toMatchObject([{ kind: "reassigned" }]);
  });

  test("leaves completion and the declaration to the new assignee", async () => {
    await startOffline();
    await answerFrameItems(inspector, inspectionId);
    await sendChange(manager, { inspectorId: colleague.user.id });

    expect(
      (
        await sendChange(inspector, {
          status: "completed",
          declaration: createDeclaration(inspector),
        })
      ).status,
    ).toBe("conflict");
    await completeInspection(colleague, inspectionId);
    expect(await readInspection()).toMatchObject({ status: "completed", declaration: null });
  });

  test("stores results on a cancelled inspection, which stays cancelled", async () => {
    await sendChange(manager, { status: "cancelled", cancellationReason: "Rain" });
    await startOffline();
    await sendResult(inspector, FAILED);

    expect(await readInspection()).toMatchObject({ status: "cancelled", results: [FAILED] });
    expect(await listConflicts(manager)).toMatchObject([{ kind: "cancelled" }]);
  });

  test("preserves a result that lost to the completion in a notice", async () => {
    await finishInspection();
    await sendResult(manager, FAILED, 1);

    expect((await readBracing()).result).toBe("pass");
    expect(await listConflicts(manager)).toMatchObject([
      { kind: "completed", replaced: { values: FAILED } },
    ]);
  });

  test.each([[{ status: "cancelled" }], [{ durationMin: 15 }]])(
    "keeps a completion over %o",
    async (payload) => {
      await finishInspection();

      expect((await sendChange(manager, payload)).status).toBe("conflict");
      expect(await readInspection()).toMatchObject({ status: "completed", durationMin: 60 });
    },
  );
});

describe("reopen", () => {
  test("clears the outcome and declaration, and keeps results and photos", async () => {
    await startInspection(inspector, inspectionId);
    await attachPhoto(inspector, createItemOwnerRef(inspectionId, { itemId: "bracing" }));
    await finishInspection({}, { declaration: createDeclaration(inspector) });
    await sendChange(manager, { status: "in_progress" });

    expect(await readInspection()).toMatchObject({
      status: "in_progress",
      outcome: null,
      completedAt: null,
      declaration: null,
      reopenCount: 1,
    });
    expect(await readBracing()).toMatchObject({ result: "pass", photoIds: [expect.any(String)] });
  });

  test("forbids the assignee", async () => {
    await finishInspection();

    expect((await sendChange(inspector, { status: "in_progress" })).error.code).toBe("forbidden");
  });

  test("does not follow from a late start", async () => {
    await finishInspection();
    await startInspection(inspector.createSecondDevice(), inspectionId);

    expect((await readInspection()).status).toBe("completed");
  });

  test("rejects a cancelled inspection", async () => {
    await sendChange(manager, { status: "cancelled" });

    expect((await sendChange(manager, { status: "in_progress" })).error.code).toBe(
      "invalid_transition",
    );
  });
});

describe("re-inspection", () => {
  let followUpId;

  beforeEach(async () => {
    followUpId = randomUUID();
    await finishInspection({ bracing: FAILED, plumb: { result: "monitor" } });
  });

  const bookFollowUp = (client, overrides) =>
    sendBooking(client, { parentInspectionId: inspectionId, ...overrides }, followUpId);

  test("holds the failed and monitored entries of its parent", async () => {
    await bookFollowUp(inspector);

    expect(await readInspection(followUpId)).toMatchObject({
      templateVersion: 1,
      includedEntryKeys: ["plumb", "bracing"],
    });
  });

  test("forbids an inspector who did not carry out the parent", async () => {
    expect((await bookFollowUp(colleague)).error.code).toBe("forbidden");
  });

  test("rejects another site than its parent's", async () => {
    expect((await bookFollowUp(manager, await createSite(manager))).error.code).toBe(
      "invalid_input",
    );
  });

  test("resolves the parent's failure by passing it", async () => {
    await bookFollowUp(inspector, { status: "in_progress" });
    await inspector.applyOps(
      ["plumb", "bracing"].map((itemId) =>
        inspector.createOp("itemResult", followUpId, { itemId, result: "pass" }),
      ),
    );
    await completeInspection(inspector, followUpId);
    await sendChange(manager, { status: "in_progress" });

    expect(
      (await sendChange(inspector, { status: "completed", outcome: "satisfactory" })).status,
    ).toBe("applied");
  });
});
