import { randomUUID } from "node:crypto";
import { FRAME_TEMPLATE_ID } from "../../../dev/apiClient.js";
import { FRAME_ITEM_IDS } from "../../support/factories.js";
import { anyOf, EVERYONE, holds, MANAGERS, MEMBERS, STAFF } from "./rules.js";

const NOW = new Date().toISOString();

function createDocumentPayload({ site }) {
  const version = {
    id: randomUUID(),
    fileUrl: `/media/${randomUUID()}`,
    fileName: "plan.pdf",
    sizeBytes: 1,
  };
  return { projectId: site.projectId, title: "Plan", kind: "other", versions: [version] };
}

/** Record types with both resource routes and ops. An action without a rule does not exist. */
const RESOURCES = [
  {
    entity: "project",
    path: "/projects",
    rules: { create: STAFF, update: STAFF, delete: STAFF },
    createPayload: () => ({ name: "Project", reference: "" }),
    createChanges: () => ({ name: randomUUID() }),
  },
  {
    entity: "site",
    path: "/sites",
    rules: { create: STAFF, update: STAFF, delete: STAFF },
    createPayload: ({ site }) => ({
      projectId: site.projectId,
      name: "Lot 1",
      address: "1 Main St",
      timeZone: "Australia/Sydney",
    }),
    createChanges: () => ({ name: randomUUID() }),
  },
  {
    entity: "template",
    path: "/templates",
    rules: { create: holds("editTemplates"), update: holds("editTemplates") },
    createPayload: () => ({
      name: "Checklist",
      inspectionType: "Frame",
      sections: [
        {
          id: "walls",
          title: "Walls",
          items: [{ id: "plumb", text: "Walls are plumb", risk: "low" }],
        },
      ],
    }),
    createChanges: () => ({ name: randomUUID() }),
  },
  {
    entity: "inspection",
    path: "/inspections",
    rules: { create: holds("schedule"), update: anyOf(holds("schedule"), MANAGERS) },
    createPayload: ({ site, author }) => ({
      ...site,
      templateId: FRAME_TEMPLATE_ID,
      inspectorId: author.user.id,
      scheduledStart: NOW,
      durationMin: 60,
    }),
    createChanges: () => ({ durationMin: 90 }),
  },
  {
    entity: "defect",
    path: "/defects",
    rules: { list: EVERYONE, create: MEMBERS, update: MEMBERS, delete: MANAGERS },
    createPayload: ({ site }) => ({
      siteId: site.siteId,
      title: "Strap missing",
      severity: "low",
      priority: "P3",
      trade: "Carpenter",
    }),
    createChanges: () => ({ title: randomUUID() }),
  },
  {
    entity: "document",
    path: "/documents",
    rules: { create: STAFF, update: STAFF, delete: STAFF },
    createPayload: createDocumentPayload,
    createChanges: () => ({ title: randomUUID() }),
  },
  {
    entity: "documentLink",
    path: "/document-links",
    rules: { create: STAFF, delete: STAFF },
    createPayload: async (world) => ({
      documentId: await world.author.createRecord("document", createDocumentPayload(world)),
      templateId: FRAME_TEMPLATE_ID,
      itemId: FRAME_ITEM_IDS[0],
    }),
  },
  {
    entity: "induction",
    path: "/inductions",
    rules: { create: MEMBERS, update: STAFF, delete: STAFF },
    createPayload: ({ site }) => ({ siteId: site.siteId, heldAt: NOW, topics: ["First aid"] }),
    createChanges: () => ({ topics: [randomUUID()] }),
  },
];

async function createResource(world, entity) {
  const { createPayload } = RESOURCES.find((resource) => resource.entity === entity);
  return { id: await world.author.createRecord(entity, await createPayload(world)) };
}

function createCases({ entity, path, rules, createPayload, createChanges }) {
  const prepareRecord = (world) => createResource(world, entity);
  const prepareCreation = async (world) => ({
    body: { id: randomUUID(), ...(await createPayload(world)) },
  });
  const prepareUpdate = async (world) => ({
    ...(await prepareRecord(world)),
    body: createChanges(),
  });
  return [
    { target: `GET ${path}`, rule: rules.list ?? MEMBERS },
    { target: `GET ${path}/{id}`, rule: MEMBERS, prepare: prepareRecord },
    { target: `POST ${path}`, rule: rules.create, prepare: prepareCreation },
    { target: `PATCH ${path}/{id}`, rule: rules.update, prepare: prepareUpdate },
    { target: `DELETE ${path}/{id}`, rule: rules.delete, prepare: prepareRecord },
    { target: `upsert ${entity}`, variant: "new", rule: rules.create, prepare: prepareCreation },
    { target: `upsert ${entity}`, variant: "existing", rule: rules.update, prepare: prepareUpdate },
    { target: `delete ${entity}`, rule: rules.delete, prepare: prepareRecord },
  ].filter(({ rule }) => rule);
}

export const RESOURCE_CASES = [
  ...RESOURCES.flatMap(createCases),
  {
    target: "DELETE /templates/{id}",
    rule: holds("editTemplates"),
    prepare: (world) => createResource(world, "template"),
  },
  {
    target: "DELETE /inspections/{id}",
    rule: MEMBERS,
    prepare: (world) => createResource(world, "inspection"),
    allowedStatus: 409,
  },
  {
    target: "GET /sites/{id}/induction-register",
    rule: MEMBERS,
    prepare: ({ site }) => ({ id: site.siteId }),
    isSlow: true,
  },
];
