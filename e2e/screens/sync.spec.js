import { DAY_MS, HOUR_MS } from "../../domain/src/limits.js";
import {
  attachPhoto,
  answerFrameItems,
  completeInspection,
  createDefect,
  createMember,
  createOwner,
  FRAME_ITEM_IDS,
  scheduleInspection,
  startInspection,
} from "../../server/test/support/factories.js";
import { test } from "../support/fixtures.js";
import { addItemPhotos, answerItem, passItems } from "../support/runSteps.js";
import { createFieldScene, openSyncStatus, raiseResultConflict } from "../support/syncScenes.js";

async function captureScrolled(phone, name, pageCount) {
  for (let pageIndex = 1; pageIndex <= pageCount; pageIndex += 1) {
    await phone.capture(`${name}-${pageIndex}`);
    await phone.page.mouse.move(8, 400);
    await phone.page.mouse.wheel(0, phone.page.viewportSize().height - 120);
  }
}

test("waiting, sending and sent", async ({ openPhone, server }) => {
  const scene = await createFieldScene(server);
  await raiseResultConflict(scene);
  const phone = await openPhone(scene.inspector);
  await phone.tapText(/^Frame$/);
  await phone.setOffline(true);
  await answerItem(phone, 1, "Fail");
  await addItemPhotos(phone, 1, ["frame"]);
  await passItems(phone, 2, 6);
  await phone.tapText("Offline. Saved on this phone.");
  await phone.expectText("6 checklist results");
  await phone.capture("sync-offline");

  const { promise: release, resolve: releaseUpload } = Promise.withResolvers();
  await phone.page.route("**/media", (route) => release.then(() => route.continue()));
  await phone.setOffline(false);
  await phone.expectText("Sending 7 of 7");
  await phone.capture("sync-sending");
  releaseUpload();
  await phone.tap("Dismiss");
  await phone.expectText("Everything is sent");
  await phone.capture("sync-sent");
});

test("flagged work", async ({ openPhone, server }) => {
  const { owner, manager } = await createFieldScene(server);
  const phone = await openPhone(manager);
  await phone.openTab("Projects");
  await phone.waitUntilSynced();
  await phone.setOffline(true);
  await phone.tap("Add a project");
  await phone.fill("Project name", "Banksia Heights stage 2");
  await phone.fill("Reference", "BH-02");
  await phone.tap("Save project");
  await owner.patch(`/memberships/${manager.membership.id}`, { role: "inspector" }).expect(200);
  await phone.tapText("Offline. Saved on this phone.");
  await phone.setOffline(false);
  await phone.expectText("1 change couldn't be sent");
  await phone.expectNoText("Project saved");
  await phone.capture("sync-flagged");
  await phone.tap("Discard");
  await phone.capture("sync-discard");
});

test("every kind of conflict", async ({ openPhone, server }) => {
  const { owner, manager, inspector, inspectionId, projectId, siteId, itemOwnerRef } =
    await createFieldScene(server);
  const earlier = { updatedAt: new Date(server.clock.now().getTime() - HOUR_MS).toISOString() };
  const defectId = await createDefect(inspector, { siteId });
  await manager.sendOp("defect", defectId, { description: "Three studs on the north wall." });
  await inspector.sendOp(
    "defect",
    defectId,
    { description: "No straps at the three studs beside the laundry door." },
    earlier,
  );
  await manager.sendOp("defectTransition", defectId, { from: "open", to: "in_progress" });
  await inspector.sendOp("defectTransition", defectId, {
    from: "open",
    to: "in_progress",
    comment: "Carpenter is on site",
  });
  const deletedId = await createDefect(inspector, { siteId, title: "Lintel undersized" });
  await manager.sendOp("defect", deletedId, undefined, { op: "delete" });
  await inspector.sendOp("defect", deletedId, { severity: "critical" });

  await answerFrameItems(inspector, inspectionId);
  await completeInspection(inspector, inspectionId);
  await inspector.sendOp("itemResult", inspectionId, {
    itemId: FRAME_ITEM_IDS[2],
    result: "monitor",
    note: "Check again at lock-up",
  });
  const originalUrl = (await attachPhoto(inspector, `defect:${defectId}`)).originalUrl;
  await inspector.sendOp("photo", crypto.randomUUID(), {
    ownerRef: itemOwnerRef,
    originalUrl,
    takenAt: earlier.updatedAt,
  });

  const colleague = await createMember(owner, "inspector", { name: "Tuan Nguyễn" });
  for (const change of [{ inspectorId: colleague.user.id }, { status: "cancelled" }]) {
    const changedId = await scheduleInspection(manager, {
      projectId,
      siteId,
      inspectorId: inspector.user.id,
    });
    await startInspection(inspector, changedId);
    await manager.sendOp("inspection", changedId, change);
    await inspector.sendOp("itemResult", changedId, { itemId: FRAME_ITEM_IDS[0], result: "pass" });
  }

  const phone = await openPhone(inspector);
  await openSyncStatus(phone);
  await phone.expectText("This inspection was cancelled");
  await captureScrolled(phone, "sync-conflicts", 3);
});

test("a template conflict", async ({ openPhone, server }) => {
  const { owner } = await createFieldScene(server);
  const admin = await createMember(owner, "admin", { name: "Leo Marino" });
  const createContent = (text) => ({
    name: "Deck",
    inspectionType: "Deck",
    sections: [{ id: "framing", title: "Framing", items: [{ id: "joists", text, risk: "high" }] }],
  });
  const templateId = await owner.createRecord("template", createContent("Joists match the plan"));
  await owner.sendOp("template", templateId, createContent("Joists are at 450 mm"), {
    baseVersion: 1,
  });
  await admin.sendOp("template", templateId, createContent("Joists are treated"), {
    baseVersion: 1,
  });

  const phone = await openPhone(admin);
  await openSyncStatus(phone);
  await phone.expectText("Two people edited this template");
  await phone.capture("sync-template-conflict");
});

test("work that waits for a lapsed plan", async ({ openPhone, server }) => {
  const { inspector } = await createFieldScene(server);
  const phone = await openPhone(inspector);
  await phone.tapText(/^Frame$/);
  await phone.setOffline(true);
  await passItems(phone, 1, 3);
  await phone.tapText("Offline. Saved on this phone.");
  await server.dependencies.dataSource.manager.update(
    "organisation",
    { id: inspector.orgId },
    { trialEndsAt: new Date(server.clock.now().getTime() - DAY_MS) },
  );
  await phone.setOffline(false);
  await phone.expectText("Waiting for an active plan");
  await phone.capture("sync-lapsed");
});

test("out of space", async ({ openPhone, server }) => {
  const { inspector } = await createFieldScene(server);
  const phone = await openPhone(inspector);
  await openSyncStatus(phone);
  await phone.expectText(/^1 visit/);
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("storage is full", "QuotaExceededError");
    };
  });
  await phone.tap("Sync now");
  await phone.expectText("This phone is out of space");
  await phone.capture("sync-out-of-space");
});

test("a contractor's unsent work", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  const contractor = await createMember(owner, "contractor", { name: "Dan Ruiz" });
  await createDefect(owner, { contractorMembershipId: contractor.membership.id });
  const phone = await openPhone(contractor);
  await openSyncStatus(phone);
  await phone.expectText("1 defect, with photos");
  await phone.tap("Back");
  await phone.tapText(/^D-0001/);
  await phone.setOffline(true);
  await phone.tap("Start work");
  await phone.tapText("Offline. Saved on this phone.");
  await phone.expectText("1 waiting to send");
  await phone.expectNoText("Work started");
  await phone.capture("sync-contractor");
});
