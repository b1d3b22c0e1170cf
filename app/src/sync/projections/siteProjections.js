import { mergeById } from "@stringline/domain/collections";
import { appendVersions } from "@stringline/domain/documents";
import { createMergeProjection } from "./mergePayload";

const mergeDocument = createMergeProjection();
const mergeInduction = createMergeProjection((op, { getRecord, userName }) => ({
  projectId: getRecord("site", op.payload.siteId)?.projectId,
  inductorName: userName,
}));

function projectDocument(record, op, context) {
  const document = mergeDocument(record, op, context);
  const event = { uploadedBy: context.userId, at: op.updatedAt };
  return (
    document && {
      ...document,
      versions: appendVersions(record?.versions ?? [], op.payload.versions ?? [], event),
    }
  );
}

function projectInduction(record, op, context) {
  const induction = mergeInduction(record, op, context);
  return (
    induction && {
      ...induction,
      attendees: mergeById(record?.attendees ?? [], op.payload.attendees ?? []),
    }
  );
}

export const siteProjections = {
  project: createMergeProjection(() => ({
    approvalNumbers: [],
    archived: false,
    holdsSelfChecks: false,
  })),
  site: createMergeProjection(() => ({ lat: null, lng: null, archived: false })),
  document: projectDocument,
  induction: projectInduction,
};
