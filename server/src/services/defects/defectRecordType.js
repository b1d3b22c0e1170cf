import { pickProperties } from "@stringline/domain/collections";
import { createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { isContractor } from "@stringline/domain/permissions";
import { loadAttachments } from "../attachments/attachmentRecordType.js";
import { defectFilters } from "./defectFilters.js";

/** A contractor receives no site records, so each of their defects carries these. */
export const CONTRACTOR_SITE_PROPERTIES = ["id", "name", "address", "accessNotes", "timeZone"];

/** Hides which other contractors the organisation gave the defect to. */
function redactHistory(history, membership) {
  return history.map((entry) =>
    entry.contractorMembershipId && entry.contractorMembershipId !== membership.id
      ? { ...entry, contractorMembershipId: null, contractorName: "another contractor" }
      : entry,
  );
}

async function adaptForContractor(recordSet, defects) {
  await recordSet.load(
    "site",
    defects.map(({ siteId }) => siteId),
  );
  return defects.map((defect) => ({
    ...defect,
    history: redactHistory(defect.history, recordSet.membership),
    site: pickProperties(recordSet.get("site", defect.siteId), CONTRACTOR_SITE_PROPERTIES),
  }));
}

export default {
  entity: "defect",
  feedOrder: 50,
  firstPullCondition: "record.status <> 'closed' OR record.updatedAt > :cutoff",
  filters: defectFilters,
  getVisibility: (membership) =>
    !isContractor(membership) || {
      sql: "record.contractorMembershipId = :viewerId",
      parameters: { viewerId: membership.id },
    },
  getFormerVisibility: (membership) =>
    isContractor(membership) && {
      sql: "record.formerContractorIds @> :viewerIds",
      parameters: { viewerIds: JSON.stringify([membership.id]) },
    },
  async serialize(recordSet, records) {
    const getAttachments = await loadAttachments(recordSet, records);
    const defects = records.map(
      ({
        formerContractorIds,
        unemailedAssignmentAt,
        alertedDueDate,
        searchText,
        searchFragments,
        ...defect
      }) => {
        const { photos, voiceNotes } = getAttachments(defect.id);
        const evidencePhotoIds = photos
          .filter(({ ownerRef }) => ownerRef === createEvidenceOwnerRef(defect.id))
          .map(({ id }) => id);
        return { ...defect, photos, voiceNotes, evidencePhotoIds };
      },
    );
    return recordSet.membership && isContractor(recordSet.membership)
      ? adaptForContractor(recordSet, defects)
      : defects;
  },
};
