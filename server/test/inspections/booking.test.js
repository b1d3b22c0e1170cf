import { randomUUID } from "node:crypto";
import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { beforeEach, describe, expect, test } from "vitest";
import { FRAME_TEMPLATE_ID } from "../../dev/apiClient.js";
import {
  attachPhoto,
  completeInspection,
  createSite,
  startInspection,
} from "../support/factories.js";
import {
  colleague,
  contractor,
  createDeclaration,
  FAILED,
  finishInspection,
  inspectionId,
  inspector,
  manager,
  readBracing,
  readInspection,
  sendChange,
  sendResult,
  site,
  setUpInspection,
} from "./inspectionFixture.js";

const server = setUpInspection();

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
