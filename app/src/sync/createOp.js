import { getEntryKey } from "@stringline/domain/checklist";
import { pickProperties } from "@stringline/domain/collections";
import { parseOwnerRef } from "@stringline/domain/ownerRef";
import { isRejected, UNSENT_STATE } from "./opStates";

/** Op entities that change a record of another entity, whose id is the op's recordId. */
export const PARENT_ENTITIES = {
  itemResult: "inspection",
  defectTransition: "defect",
  defectComment: "defect",
};

function getTarget({ entity, recordId, payload, ownerRef = payload?.ownerRef }) {
  if (!ownerRef) return { entity: PARENT_ENTITIES[entity] ?? entity, id: recordId };
  const { parentEntity, parentId } = parseOwnerRef(ownerRef);
  return { entity: parentEntity, id: parentId };
}

/** Ops with the same chain key apply in order, each depending on the one before. */
function getChainKey({ id, entity, recordId, payload }) {
  if (entity === "itemResult") return `itemResult/${recordId}/${getEntryKey(payload)}`;
  if (entity === "defectComment") return `defectComment/${id}`;
  return isCompletion({ entity, payload }) ? `completion/${recordId}` : `${entity}/${recordId}`;
}

function isCompletion({ entity, payload }) {
  return entity === "inspection" && payload.status === "completed";
}

function listReferencedIds({ target, payload }) {
  return [
    target.id,
    payload.planPosition?.documentId,
    ...Object.values(payload).filter((value) => typeof value === "string"),
  ];
}

/** True if `op` needs the effect of `pendingOp` for a reason other than sharing its chain. */
function needsOp(op, pendingOp, { referencedIds, getRecord }) {
  if (pendingOp.isCreate && referencedIds.has(pendingOp.recordId)) return true;
  if (pendingOp.id === op.payload.templateSaveOpId) return true;
  const hasSameTarget = pendingOp.target.id === op.target.id;
  if (isCompletion(op)) {
    if (pendingOp.target.entity !== "defect") return hasSameTarget;
    const defect = getRecord("defect", pendingOp.target.id) ?? pendingOp.payload;
    return defect.inspectionId === op.recordId;
  }
  if (op.entity === "defectTransition")
    return hasSameTarget && pendingOp.entity !== "defectComment";
  if (pendingOp.entity !== "inspection") return false;
  if (isCompletion(pendingOp)) {
    // A reopen and a re-inspection follow the completion; an edit made to satisfy a rejected one does not.
    return (
      !isRejected(pendingOp) &&
      (hasSameTarget || op.payload.parentInspectionId === pendingOp.recordId)
    );
  }
  return (
    hasSameTarget &&
    op.entity !== "inspection" &&
    Boolean(pendingOp.payload.status || pendingOp.payload.sectionInstances)
  );
}

function listDependencyIds(op, pendingOps, getRecord) {
  const referencedIds = new Set(listReferencedIds(op));
  const previousOp = pendingOps.findLast((pendingOp) => pendingOp.chainKey === op.chainKey);
  return pendingOps
    .filter(
      (pendingOp) =>
        pendingOp === previousOp || needsOp(op, pendingOp, { referencedIds, getRecord }),
    )
    .map(({ id }) => id);
}

/** Returns the ids of `op` and of every pending op that depends on it, directly or not. */
function collectDependentIds(op, pendingOps) {
  const ids = new Set([op.id]);
  for (let previousSize = 0; previousSize < ids.size;) {
    previousSize = ids.size;
    for (const pendingOp of pendingOps)
      if (pendingOp.dependsOn.some((id) => ids.has(id))) ids.add(pendingOp.id);
  }
  return ids;
}

function findCorrectedOp(op, pendingOps) {
  const sharesField = (pendingOp) =>
    Object.keys(op.payload).some((field) => field in pendingOp.payload);
  return pendingOps.find(
    (pendingOp) =>
      pendingOp.chainKey === op.chainKey &&
      isRejected(pendingOp) &&
      op.op === "upsert" &&
      pendingOp.op === "upsert" &&
      (pendingOp.isCreate || sharesField(pendingOp)),
  );
}

/**
 * A correction takes the id of the rejected op, which the server has not recorded, so its dependents
 * wait on it unchanged. Later ops of the chain take its values too, so that they cannot undo it.
 */
function createCorrection(op, rejectedOp, pendingOps, getRecord) {
  const dependentIds = collectDependentIds(rejectedOp, pendingOps);
  const correction = {
    ...op,
    id: rejectedOp.id,
    isCreate: rejectedOp.isCreate,
    payload: { ...rejectedOp.payload, ...op.payload },
  };
  const independentOps = pendingOps.filter(({ id }) => !dependentIds.has(id));
  const laterOps = pendingOps
    .filter(
      (pendingOp) =>
        pendingOp !== rejectedOp &&
        pendingOp.chainKey === op.chainKey &&
        dependentIds.has(pendingOp.id),
    )
    .map((laterOp) => ({
      ...laterOp,
      payload: { ...laterOp.payload, ...pickProperties(op.payload, Object.keys(laterOp.payload)) },
    }));
  return [
    { ...correction, dependsOn: listDependencyIds(correction, independentOps, getRecord) },
    ...laterOps,
  ];
}

/** A pending result hides any version that arrives after it, so the user has not seen that one. */
function getSeenVersion(op, pendingOps) {
  if (op.entity !== "itemResult") return op.baseVersion;
  return (pendingOps.find((pendingOp) => pendingOp.chainKey === op.chainKey) ?? op).baseVersion;
}

/**
 * Returns the queue entries for one edit: the new op first, then any pending op that it rewrites.
 * `edit` is `{ entity, recordId, op?, payload?, isCreate?, baseVersion?, ownerRef? }`; an edit of an
 * existing photo or voice note needs `ownerRef`.
 */
export function createOpEntries(edit, { id, sequence, updatedAt, pendingOps, getRecord }) {
  const {
    entity,
    recordId,
    op: opType = "upsert",
    payload = {},
    isCreate = false,
    baseVersion,
  } = edit;
  const fields = { id, entity, recordId, op: opType, payload, baseVersion, updatedAt };
  const op = {
    ...fields,
    ...UNSENT_STATE,
    sequence,
    isCreate,
    target: getTarget(edit),
    chainKey: getChainKey(fields),
  };
  const rejectedOp = findCorrectedOp(op, pendingOps);
  if (rejectedOp) return createCorrection(op, rejectedOp, pendingOps, getRecord);
  const dependsOn = listDependencyIds(op, pendingOps, getRecord);
  return [{ ...op, baseVersion: getSeenVersion(op, pendingOps), dependsOn }];
}
