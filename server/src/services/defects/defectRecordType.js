import { pickProperties } from "@stringline/domain/collections";
import { createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { isContractor } from "@stringline/domain/permissions";
import { loadAttachments } from "../attachments/attachmentRecordType.js";

/** A contractor receives no site records, so each of their defects carries these. */
const CONTRACTOR_SITE_PROPERTIES = ["id", "name", "address", "accessNotes", "timeZone"];

export default {
  entity: "defect",
  feedOrder: 50,
  firstPullCondition: "record.status <> 'closed' OR record.updatedAt > :cutoff",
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
  async serialize(recordSet, defects) {
    const includesSite = recordSet.membership && isContractor(recordSet.membership);
    const getAttachments = await loadAttachments(recordSet, defects);
    if (includesSite)
      await recordSet.load(
        "site",
        defects.map(({ siteId }) => siteId),
      );
    return defects.map(({ formerContractorIds, ...defect }) => {
      const { photos, voiceNotes } = getAttachments(defect.id);
      const evidencePhotoIds = photos
        .filter(({ ownerRef }) => ownerRef === createEvidenceOwnerRef(defect.id))
        .map(({ id }) => id);
      const data = { ...defect, photos, voiceNotes, evidencePhotoIds };
      return includesSite
        ? {
            ...data,
            site: pickProperties(recordSet.get("site", defect.siteId), CONTRACTOR_SITE_PROPERTIES),
          }
        : data;
    });
  },
};
