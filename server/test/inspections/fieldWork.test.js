import { randomUUID } from "node:crypto";
import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { beforeEach, describe, expect, test } from "vitest";
import { answerFrameItems, completeInspection, startInspection } from "../support/factories.js";
import {
  colleague,
  createDeclaration,
  FAILED,
  finishInspection,
  inspectionId,
  inspector,
  listConflicts,
  manager,
  readBracing,
  readInspection,
  sendChange,
  sendResult,
  setUpInspection,
} from "./inspectionFixture.js";

const server = setUpInspection();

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
