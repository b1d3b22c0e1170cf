import { createHash, randomUUID } from "node:crypto";
import { FRAME_TEMPLATE_ID } from "../../../dev/apiClient.js";
import {
  attachPhoto,
  createDefect,
  FRAME_ITEM_IDS,
  scheduleInspection,
} from "../../support/factories.js";
import { anyOf, EVERYONE, hasRole, holds, MANAGERS, MEMBERS, NOBODY, STAFF } from "./rules.js";

const NOW = new Date().toISOString();
const CONTRACTOR = hasRole("contractor");
const BOOKERS = anyOf(holds("schedule"), MANAGERS);
const createMediaUrl = () => `/media/${randomUUID()}`;

const INSPECTION_CASES = [
  {
    target: "upsert itemResult",
    rule: MANAGERS,
    prepare: (world) => ({
      id: world.startedInspectionId,
      body: { itemId: FRAME_ITEM_IDS[0], result: "pass", note: "" },
    }),
  },
  {
    target: "upsert inspection",
    variant: "own self-check",
    rule: MEMBERS,
    prepare: ({ site }, { user }) => ({
      body: {
        ...site,
        templateId: FRAME_TEMPLATE_ID,
        inspectorId: user.id,
        scheduledStart: NOW,
        durationMin: 30,
        selfCheck: true,
      },
    }),
  },
  {
    target: "upsert inspection",
    variant: "cancel",
    rule: BOOKERS,
    prepare: async ({ author, site }) => ({
      id: await scheduleInspection(author, site),
      body: { status: "cancelled", cancellationReason: "Rain" },
    }),
  },
  {
    target: "POST /inspections/{id}/calendar-sync",
    rule: BOOKERS,
    prepare: (world) => ({ id: world.startedInspectionId }),
  },
  { target: "GET /calendar-events", rule: MEMBERS },
  { target: "GET /reminders", rule: MEMBERS },
];

const TEMPLATE_CASES = [
  {
    target: "GET /templates/{id}/versions",
    rule: MEMBERS,
    prepare: () => ({ id: FRAME_TEMPLATE_ID }),
  },
  {
    target: "GET /templates/{id}/export",
    rule: MEMBERS,
    prepare: () => ({ id: FRAME_TEMPLATE_ID, query: { format: "csv" } }),
  },
  {
    target: "POST /templates/import",
    rule: holds("editTemplates"),
    prepare: () => ({ body: {}, file: Buffer.from("Section,Item\nWalls,Walls are plumb\n") }),
  },
];

/** Returns the `prepare` of a transition of a contractor's defect that has reached `from`. */
function prepareTransition(from, to) {
  return async (world) => {
    const contractor = world.actors.at(-1).client;
    const id = await createDefect(world.author, {
      siteId: world.site.siteId,
      contractorMembershipId: world.contractorId,
    });
    const steps = [
      { from: "open", to: "in_progress" },
      { from: "in_progress", to: "pending_review" },
    ].slice(0, ["open", "in_progress", "pending_review"].indexOf(from));
    if (steps.length > 0) {
      await attachPhoto(contractor, `evidence:${id}`, { bytes: world.photoBytes });
      await contractor.applyOps(
        steps.map((step) => contractor.createOp("defectTransition", id, step)),
      );
    }
    return { id, body: { from, to, comment: "Checked" } };
  };
}

const DEFECT_CASES = [
  { target: "GET /defects/export", rule: MEMBERS, prepare: () => ({ query: { format: "csv" } }) },
  {
    target: "upsert defectComment",
    rule: MEMBERS,
    prepare: (world) => ({ id: world.defectId, body: { comment: "Noted" } }),
  },
  ...[
    ["open", "in_progress", anyOf(STAFF, CONTRACTOR)],
    ["in_progress", "pending_review", CONTRACTOR],
    ["pending_review", "closed", anyOf(MANAGERS, hasRole("inspector"))],
    ["in_progress", "open", MANAGERS],
  ].map(([from, to, rule]) => ({
    target: "upsert defectTransition",
    variant: `${from} to ${to}`,
    rule,
    prepare: prepareTransition(from, to),
  })),
];

const ATTACHMENT_CASES = [
  ["photo", () => ({ originalUrl: createMediaUrl(), takenAt: NOW })],
  ["voiceNote", () => ({ audioUrl: createMediaUrl(), durationSeconds: 5 })],
].flatMap(([entity, createPayload]) => [
  {
    target: `upsert ${entity}`,
    variant: "on a defect",
    rule: MEMBERS,
    prepare: (world) => ({ body: { ...createPayload(), ownerRef: `defect:${world.defectId}` } }),
  },
  {
    target: `upsert ${entity}`,
    variant: "on an item",
    rule: MANAGERS,
    prepare: (world) => ({
      body: {
        ...createPayload(),
        ownerRef: `item:${world.startedInspectionId}:${FRAME_ITEM_IDS[0]}`,
      },
    }),
  },
  {
    target: `delete ${entity}`,
    rule: MANAGERS,
    prepare: async (world) => ({
      id: await world.author.createRecord(entity, {
        ...createPayload(),
        ownerRef: `defect:${world.defectId}`,
      }),
    }),
  },
]);

const MEDIA_CASES = [
  {
    target: "GET /media/{id}",
    rule: MEMBERS,
    prepare: (world) => ({ id: world.mediaUrl.split("/").at(-1) }),
  },
  ...[
    ["photo", EVERYONE],
    ["document", MEMBERS],
  ].map(([kind, rule]) => ({
    target: "POST /media",
    variant: kind,
    rule,
    prepare: ({ photoBytes }) => ({
      body: {
        id: randomUUID(),
        kind,
        sha256: createHash("sha256").update(photoBytes).digest("hex"),
      },
      file: photoBytes,
    }),
  })),
];

const NOTICE_CASES = [
  ["own", EVERYONE, (world, client) => client],
  ["another member's", NOBODY, (world) => world.author],
].flatMap(([variant, rule, getRecipient]) => [
  {
    target: "upsert notification",
    variant,
    rule,
    async prepare(world, client) {
      const notification = {
        membershipId: getRecipient(world, client).membership.id,
        type: "test",
        title: "Title",
        body: "Body",
        read: false,
      };
      return { id: await world.insertRecord("notification", notification), body: { read: true } };
    },
  },
  {
    target: "delete conflict",
    variant,
    rule,
    async prepare(world, client) {
      const conflict = {
        kind: "field",
        entity: "defect",
        recordId: world.defectId,
        replaced: {},
        userIds: [getRecipient(world, client).user.id],
        dismissedUserIds: [],
      };
      return { id: await world.insertRecord("conflict", conflict) };
    },
  },
]);

const SYNC_CASES = [
  { target: "GET /sync", rule: EVERYONE },
  { target: "GET /notifications", rule: EVERYONE },
  {
    target: "POST /sync/ops",
    rule: EVERYONE,
    prepare: () => ({ body: { deviceId: "phone", sentAt: NOW, ops: [] } }),
  },
];

export const FIELD_WORK_CASES = [
  INSPECTION_CASES,
  TEMPLATE_CASES,
  DEFECT_CASES,
  ATTACHMENT_CASES,
  MEDIA_CASES,
  NOTICE_CASES,
  SYNC_CASES,
].flat();
