import { randomUUID } from "node:crypto";
import { DAY_MS } from "@stringline/domain/limits";
import { addMembership, FRAME_TEMPLATE_ID, signUp } from "../../dev/apiClient.js";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { findBuiltInTemplate } from "../../src/services/templates/builtInTemplates.js";

export const FRAME_TEMPLATE = findBuiltInTemplate(FRAME_TEMPLATE_ID);
export const FRAME_ITEM_IDS = FRAME_TEMPLATE.sections.flatMap((section) =>
  section.items.map((item) => item.id),
);

export function createAccount(overrides) {
  return {
    name: "Grace Holloway",
    email: `${randomUUID()}@example.com`,
    password: "level-and-square",
    ...overrides,
  };
}

/** Returns the ApiClient of a new organisation's owner. */
export function createOwner(server, overrides) {
  return signUp(
    server,
    createAccount({ organisationName: "Harbourline Certifiers", ...overrides }),
  );
}

/** Returns the ApiClient of a new member of the organisation of `owner`. */
export async function createMember(owner, role, { name = `Test ${role}`, ...properties } = {}) {
  return addMembership(
    owner.server,
    owner.orgId,
    await signUp(owner.server, createAccount({ name })),
    { role, ...properties },
  );
}

/** Returns `{ projectId, siteId }`. */
export async function createSite(client, overrides) {
  const projectId = await client.createRecord("project", {
    name: "Wattle Rise",
    reference: "WR-02",
    client: "Northgate Homes",
  });
  const site = {
    projectId,
    name: "Lot 14",
    address: "8 Wattle St, Box Hill NSW 2765",
    timeZone: "Australia/Sydney",
    ...overrides,
  };
  return { projectId, siteId: await client.createRecord("site", site) };
}

/** Schedules a Frame inspection for tomorrow, at a new site unless `overrides` names one. Returns its id. */
export async function scheduleInspection(client, overrides = {}) {
  return client.createRecord("inspection", {
    ...(overrides.siteId ? {} : await createSite(client)),
    templateId: FRAME_TEMPLATE_ID,
    inspectorId: client.user.id,
    scheduledStart: new Date(client.server.clock.now().getTime() + DAY_MS).toISOString(),
    durationMin: 60,
    ...overrides,
  });
}

export function startInspection(inspector, inspectionId, overrides) {
  const payload = {
    status: "in_progress",
    templateVersion: 1,
    startedAt: inspector.server.clock.now().toISOString(),
    ...overrides,
  };
  return inspector.applyOps([inspector.createOp("inspection", inspectionId, payload)]);
}

/** Passes every Frame item except those in `resultsByItemId`, each `{ result, note }`. */
export function answerFrameItems(inspector, inspectionId, resultsByItemId = {}) {
  return inspector.applyOps(
    FRAME_ITEM_IDS.map((itemId) =>
      inspector.createOp("itemResult", inspectionId, {
        itemId,
        result: "pass",
        note: "",
        ...resultsByItemId[itemId],
      }),
    ),
  );
}

export function completeInspection(inspector, inspectionId, overrides) {
  const payload = {
    status: "completed",
    completedAt: inspector.server.clock.now().toISOString(),
    ...overrides,
  };
  return inspector.applyOps([inspector.createOp("inspection", inspectionId, payload)]);
}

/** Raises a defect, at a new site unless `overrides` names one. Returns its id. */
export async function createDefect(client, overrides = {}) {
  const siteId = overrides.siteId ?? (await createSite(client)).siteId;
  return client.createRecord("defect", {
    siteId,
    title: "Tie-down straps missing",
    severity: "high",
    priority: "P1",
    trade: "Carpenter",
    ...overrides,
  });
}

/** Uploads a drawn photo and attaches it. Returns `{ photoId, originalUrl }`. */
export async function attachPhoto(client, ownerRef, { bytes, ...overrides } = {}) {
  const originalUrl = await client.upload(
    bytes ?? (await drawSitePhoto("frame", { width: 400, height: 300 })),
  );
  const photoId = await client.createRecord("photo", {
    ownerRef,
    originalUrl,
    takenAt: client.server.clock.now().toISOString(),
    ...overrides,
  });
  return { photoId, originalUrl };
}
