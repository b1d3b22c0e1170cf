import { upsertBy } from "@stringline/domain/collections";
import { createEvidenceOwnerRef } from "@stringline/domain/ownerRef";

function projectAttachments(attachments, op, context, defaults) {
  if (op.op === "delete") return attachments.filter(({ id }) => id !== op.recordId);
  const exists = attachments.some(({ id }) => id === op.recordId);
  if (!exists && !op.isCreate) return attachments;
  return upsertBy(attachments, {
    ...(exists ? {} : { uploaded: false, createdByUserId: context.userId, ...defaults }),
    id: op.recordId,
    ...op.payload,
  });
}

function projectPhoto(parent, op, context) {
  if (!parent) return undefined;
  const photos = projectAttachments(parent.photos, op, context, { markup: [] });
  if (op.target.entity !== "defect") return { ...parent, photos };
  const evidencePhotoIds = photos
    .filter(({ ownerRef }) => ownerRef === createEvidenceOwnerRef(parent.id))
    .map(({ id }) => id);
  return { ...parent, photos, evidencePhotoIds };
}

function projectVoiceNote(parent, op, context) {
  return (
    parent && { ...parent, voiceNotes: projectAttachments(parent.voiceNotes, op, context, {}) }
  );
}

export const attachmentProjections = { photo: projectPhoto, voiceNote: projectVoiceNote };
