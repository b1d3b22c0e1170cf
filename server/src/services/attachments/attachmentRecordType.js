import { compareValues, pickProperties } from "@stringline/domain/collections";
import { isContractor } from "@stringline/domain/permissions";

const COMMON_PROPERTIES = ["id", "orgId", "ownerRef", "takenAt", "uploaded", "createdByUserId"];
const PHOTO_PROPERTIES = [
  ...COMMON_PROPERTIES,
  "originalUrl",
  "annotatedUrl",
  "markup",
  "caption",
  "width",
  "height",
  "lat",
  "lng",
];
const VOICE_NOTE_PROPERTIES = [...COMMON_PROPERTIES, "audioUrl", "durationSeconds"];

/** Loads the attachments of `parents`, and returns a function from a parent's id to its own. */
export async function loadAttachments(recordSet, parents) {
  await recordSet.loadBy(
    "attachment",
    "parentId",
    parents.map(({ id }) => id),
  );
  const attachmentsByParentId = recordSet.groupBy("attachment", "parentId");
  return (parentId) => {
    const attachments = (attachmentsByParentId.get(parentId) ?? []).toSorted(
      (left, right) =>
        compareValues(left.takenAt, right.takenAt) || compareValues(left.id, right.id),
    );
    const listKind = (kind, properties) =>
      attachments
        .filter((attachment) => attachment.kind === kind)
        .map((attachment) => pickProperties(attachment, properties));
    return {
      photos: listKind("photo", PHOTO_PROPERTIES),
      voiceNotes: listKind("voiceNote", VOICE_NOTE_PROPERTIES),
    };
  };
}

/** Has no feedOrder: the feed sends attachments inside their inspection or defect. */
export default {
  entity: "attachment",
  getVisibility: (membership) => ({
    sql: isContractor(membership)
      ? `record.ownerRef NOT LIKE 'item:%' AND EXISTS (
          SELECT FROM defects WHERE defects.org_id = record.orgId AND defects.id = record.parentId
            AND NOT defects.deleted AND defects.contractor_membership_id = :viewerId
        )`
      : `NOT EXISTS (
          SELECT FROM defects WHERE defects.org_id = record.orgId AND defects.id = record.parentId AND defects.deleted
        )`,
    parameters: { viewerId: membership.id },
  }),
};
