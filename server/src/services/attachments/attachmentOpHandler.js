import { pickProperties } from "@stringline/domain/collections";
import { isAssignedContractor } from "@stringline/domain/defectRules";
import { parseOwnerRef } from "@stringline/domain/ownerRef";
import { isContractor, isManager } from "@stringline/domain/permissions";
import { createPhotoSchema, createVoiceNoteSchema } from "@stringline/domain/schemas/attachment";
import { z } from "zod";
import { assertAllowed, createNotFoundError } from "../../errors.js";
import { parseInput } from "../../validation.js";
import { wasAssignedContractor } from "../defects/defectAccess.js";
import {
  assertMayRecord,
  noticeChangedBooking,
  noticeCompleted,
} from "../inspections/fieldWork.js";
import { loadMedia, referenceMedia } from "../media/mediaReferences.js";
import { addConflict } from "../sync/conflicts.js";
import { assertFieldsUnchanged } from "../sync/immutableFields.js";
import { mergeFields } from "../sync/mergeFields.js";
import { areFilesUploaded, listAttachmentUrls } from "./attachmentFiles.js";

const FIELD_GROUPS = {
  markup: "markup",
  annotatedUrl: "markup",
  lat: "coordinates",
  lng: "coordinates",
};
const EDITABLE_FIELDS = ["caption", ...Object.keys(FIELD_GROUPS)];

function getOwnerRef(batch, op) {
  return batch.get("attachment", op.recordId)?.ownerRef ?? op.payload.ownerRef;
}

function getTarget(batch, op) {
  const ownerRef = getOwnerRef(batch, op);
  if (!ownerRef) return undefined;
  const { parentEntity, parentId } = parseOwnerRef(ownerRef);
  return { entity: parentEntity, id: parentId };
}

/** Returns the conflict notice that takes the op if the inspection no longer accepts it. */
function checkInspection(batch, op, inspection) {
  assertMayRecord(batch, inspection);
  if (inspection.status === "completed") return noticeCompleted(batch, op, inspection);
  noticeChangedBooking(batch, op, inspection);
  return null;
}

/** Returns the conflict notice that takes the op if the defect no longer accepts it. */
function checkDefect(batch, op, defect, ownerType, attachment) {
  const { membership } = batch;
  const isOwn = !attachment || attachment.createdByUserId === batch.userId;
  if (isContractor(membership)) {
    if (!wasAssignedContractor(membership, defect)) throw createNotFoundError("defect", defect.id);
    assertAllowed(ownerType === "evidence" && isOwn, "change attachments other than own evidence");
    if (!isAssignedContractor(membership, defect))
      return addConflict(batch, op, {
        kind: "reassigned",
        recordId: defect.id,
        otherUserIds: [defect.assignedByUserId],
      });
  }
  if (defect.deleted) return addConflict(batch, op, { kind: "deleted", recordId: defect.id });
  if (op.op === "delete") {
    const isUnderReview =
      ownerType === "evidence" && ["pending_review", "closed"].includes(defect.status);
    assertAllowed(
      !isUnderReview && (isOwn || isManager(membership)),
      `delete attachment ${op.recordId}`,
    );
  }
  return null;
}

function checkParent(batch, op, ownerRef, attachment) {
  const { ownerType, parentEntity, parentId } = parseOwnerRef(ownerRef);
  const parent = batch.get(parentEntity, parentId);
  if (!parent || (parentEntity === "inspection" && isContractor(batch.membership)))
    throw createNotFoundError(parentEntity, parentId);
  return parentEntity === "inspection"
    ? checkInspection(batch, op, parent)
    : checkDefect(batch, op, parent, ownerType, attachment);
}

function referenceFiles(batch, op, reference) {
  for (const url of listAttachmentUrls(op.payload)) referenceMedia(batch, url, reference);
}

function createAttachmentHandler(kind, schema, defaults) {
  return {
    entity: kind,
    allowsContractor: true,
    payloadSchema: schema.partial(),
    getTarget,
    async load(batch, ops) {
      const attachments = await batch.load(
        "attachment",
        ops.map((op) => op.recordId),
      );
      const targets = ops.map((op) => getTarget(batch, op)).filter(Boolean);
      await Promise.all([
        ...["inspection", "defect"].map((entity) =>
          batch.load(
            entity,
            targets.filter((target) => target.entity === entity).map(({ id }) => id),
          ),
        ),
        loadMedia(
          batch,
          [...attachments, ...ops.map((op) => op.payload)].flatMap(listAttachmentUrls),
        ),
      ]);
    },
    applyUpsert(batch, op) {
      const attachment = batch.get("attachment", op.recordId);
      if (attachment && attachment.kind !== kind) throw createNotFoundError(kind, op.recordId);
      const { ownerRef } = attachment ?? parseInput(schema, op.payload);
      const conflict =
        checkParent(batch, op, ownerRef, attachment) ??
        (attachment?.deleted ? addConflict(batch, op, { kind: "deleted" }) : null);
      if (conflict) {
        referenceFiles(batch, op, { entity: "conflict", id: conflict.id });
        return;
      }
      referenceFiles(batch, op, { entity: "attachment", id: op.recordId });
      if (attachment) {
        assertFieldsUnchanged(attachment, op.payload, ["ownerRef", "originalUrl", "audioUrl"]);
        mergeFields(batch, op, {
          entity: "attachment",
          values: pickProperties(op.payload, EDITABLE_FIELDS),
          fieldGroups: FIELD_GROUPS,
        });
      } else {
        batch.create("attachment", {
          id: op.recordId,
          kind,
          parentId: parseOwnerRef(ownerRef).parentId,
          takenAt: op.updatedAt,
          ...defaults,
          ...op.payload,
        });
      }
      batch.update("attachment", op.recordId, {
        uploaded: areFilesUploaded(batch, batch.get("attachment", op.recordId)),
      });
    },
    applyDelete(batch, op) {
      const attachment = batch.get("attachment", op.recordId);
      if (attachment?.kind !== kind) throw createNotFoundError(kind, op.recordId);
      if (!attachment.deleted && !checkParent(batch, op, attachment.ownerRef, attachment))
        batch.delete("attachment", op.recordId);
    },
  };
}

export default [
  createAttachmentHandler("photo", createPhotoSchema(z), { markup: [] }),
  createAttachmentHandler("voiceNote", createVoiceNoteSchema(z), {}),
];
