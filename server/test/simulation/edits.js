import { listTransitions } from "@stringline/domain/defectRules";
import { createDefectOwnerRef, createItemOwnerRef } from "@stringline/domain/ownerRef";
import { isManager } from "@stringline/domain/permissions";
import { ITEM_IDS } from "./createWorld.js";
import { createPhotoBytes } from "./photoBytes.js";

// Each edit is one that the device's screens would offer. `plan` returns nothing if there is none,
// or `{ save, ...facts }`. An edit with a `kind` writes `token`, by which the invariants trace it:
//   field   replaces `field` of the record `entity`, `recordId`
//   result  replaces the result of `itemId`, whose note was shown as `shownToken`
//   append  adds a record or a history entry; `defectId` names the defect that holds it

function pickDefect({ device, random }) {
  // Sorted by creation, because ids differ between runs of one seed.
  const defects = device
    .listRecords("defect")
    .toSorted((left, right) => (left.codeRef ?? "").localeCompare(right.codeRef ?? ""));
  return random.pick(defects);
}

function getInspection({ device, world }) {
  return device.getRecord("inspection", world.inspectionId);
}

function isAssignee(context) {
  return getInspection(context).inspectorId === context.device.member.user.id;
}

function isManagerDevice({ device }) {
  return isManager(device.member.membership);
}

function canRecord(context) {
  return (
    getInspection(context).status === "in_progress" &&
    (isAssignee(context) || isManagerDevice(context))
  );
}

function planFieldEdit({ device, token }, entity, recordId, field) {
  return {
    kind: "field",
    entity,
    recordId,
    field,
    save: () => device.workspace.updateRecord(entity, recordId, { [field]: token }),
  };
}

function planResult(context) {
  const { device, random, world, token } = context;
  if (!canRecord(context)) return null;
  const itemId = random.pick(ITEM_IDS);
  const values = { result: random.pick(["pass", "fail", "monitor"]), note: token };
  const shownToken = getInspection(context).results.find(
    (result) => result.itemId === itemId,
  )?.note;
  return {
    kind: "result",
    itemId,
    shownToken,
    save: () => device.saveResult(world.inspectionId, itemId, values),
  };
}

function planPhoto({ device, token }, ownerRef, defectId) {
  return {
    kind: "append",
    defectId,
    save: () => device.addPhoto(ownerRef, createPhotoBytes(token), { caption: token }),
  };
}

function planTransition(context, defect) {
  const payload = {
    from: defect.status,
    to: defect.status === "open" ? "in_progress" : "open",
    comment: context.token,
    previousTransitionId: listTransitions(defect).at(-1)?.id ?? null,
  };
  return {
    kind: "append",
    defectId: defect.id,
    save: () => context.device.saveEdit("defectTransition", defect.id, payload),
  };
}

function planNewDefect({ device, world, token }) {
  const defectId = device.workspace.createId();
  const payload = {
    siteId: world.siteId,
    title: "New defect",
    severity: "high",
    priority: "P1",
    trade: "Carpenter",
    codeRef: token,
    contractorMembershipId: world.members.contractor.membership.id,
  };
  return {
    kind: "append",
    defectId,
    save: () => device.saveEdit("defect", defectId, payload, { isCreate: true }),
  };
}

/** Plans with a defect that the device shows, if there is one. */
function withDefect(plan) {
  return (context) => {
    const defect = pickDefect(context);
    return defect && plan(context, defect);
  };
}

function planInspectionEdit({ device, world }, payload) {
  return { save: () => device.saveEdit("inspection", world.inspectionId, payload) };
}

export const EDITS = [
  { name: "result", weight: 12, plan: planResult },
  { name: "new defect", weight: 2, plan: planNewDefect },
  {
    name: "start",
    weight: 30,
    plan: (context) =>
      getInspection(context).status === "scheduled" &&
      isAssignee(context) && {
        save: () => context.device.startInspection(context.world.inspectionId),
      },
  },
  {
    name: "completion",
    weight: 3,
    plan: (context) =>
      canRecord(context) &&
      isAssignee(context) &&
      getInspection(context).results.length === ITEM_IDS.length && {
        save: () => context.device.completeInspection(context.world.inspectionId),
      },
  },
  {
    name: "reopen",
    weight: 4,
    plan: (context) =>
      isManagerDevice(context) &&
      getInspection(context).status === "completed" &&
      planInspectionEdit(context, { status: "in_progress" }),
  },
  {
    name: "reassignment",
    weight: 1,
    plan: (context) =>
      isManagerDevice(context) &&
      getInspection(context).status === "in_progress" &&
      planInspectionEdit(context, {
        inspectorId: context.world.members[context.random.pick(["manager", "inspector"])].user.id,
      }),
  },
  {
    name: "item photo",
    weight: 2,
    plan: (context) =>
      canRecord(context) &&
      planPhoto(context, createItemOwnerRef(context.world.inspectionId, { itemId: ITEM_IDS[0] })),
  },
  {
    name: "project field",
    weight: 2,
    plan: (context) =>
      isManagerDevice(context) &&
      planFieldEdit(context, "project", context.world.projectId, "name"),
  },
  {
    name: "defect field",
    weight: 6,
    plan: withDefect((context, { id }) => ({
      ...planFieldEdit(context, "defect", id, context.random.pick(["title", "description"])),
      defectId: id,
    })),
  },
  {
    name: "comment",
    weight: 2,
    plan: withDefect(({ device, token }, { id }) => ({
      kind: "append",
      defectId: id,
      save: () => device.saveEdit("defectComment", id, { comment: token }),
    })),
  },
  {
    name: "transition",
    weight: 3,
    plan: withDefect(
      (context, defect) => isManagerDevice(context) && planTransition(context, defect),
    ),
  },
  {
    name: "defect photo",
    weight: 1,
    plan: withDefect((context, { id }) => planPhoto(context, createDefectOwnerRef(id), id)),
  },
  {
    name: "defect deletion",
    weight: 1,
    plan: withDefect(
      (context, { id }) =>
        isManagerDevice(context) && {
          deletedId: id,
          save: () => context.device.workspace.deleteRecord("defect", id),
        },
    ),
  },
];
