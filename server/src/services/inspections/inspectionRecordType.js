import { groupBy } from "@stringline/domain/collections";
import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { loadAttachments } from "../attachments/attachmentRecordType.js";

function serializeInspection(inspection, { photos, voiceNotes }) {
  const photosByOwner = groupBy(photos, (photo) => photo.ownerRef);
  const results = inspection.results.map((itemResult) => {
    const itemPhotos =
      photos.length > 0
        ? photosByOwner.get(createItemOwnerRef(inspection.id, itemResult))
        : undefined;
    return {
      id: itemResult.id,
      inspectionId: inspection.id,
      itemId: itemResult.itemId,
      instanceId: itemResult.instanceId,
      result: itemResult.result,
      note: itemResult.note,
      measuredValue: itemResult.measuredValue,
      retestValue: itemResult.retestValue,
      version: itemResult.version,
      userId: itemResult.userId,
      updatedAt: itemResult.updatedAt,
      photoIds: itemPhotos?.map((photo) => photo.id) ?? [],
    };
  });
  return { ...inspection, results, photos, voiceNotes };
}

export default {
  entity: "inspection",
  feedOrder: 40,
  firstPullCondition:
    "record.status IN ('scheduled', 'in_progress') OR coalesce(record.completedAt, record.updatedAt) > :cutoff",
  sortProperty: "scheduledStart",
  filters: {
    from: (from) => ({ sql: "record.scheduledStart >= :from", parameters: { from } }),
    to: (to) => ({ sql: "record.scheduledStart < :to", parameters: { to } }),
  },
  async serialize(recordSet, inspections) {
    const getAttachments = await loadAttachments(recordSet, inspections);
    return inspections.map((inspection) =>
      serializeInspection(inspection, getAttachments(inspection.id)),
    );
  },
};
