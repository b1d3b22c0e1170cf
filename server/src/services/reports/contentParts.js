import { pickProperties } from "@stringline/domain/collections";
import { findClosure, getContractorName } from "@stringline/domain/defectRules";
import { parseOwnerRef } from "@stringline/domain/ownerRef";

const DEFECT_PROPERTIES = [
  "id",
  "inspectionId",
  "sequenceNumber",
  "title",
  "description",
  "severity",
  "priority",
  "status",
  "trade",
  "discipline",
  "codeRef",
  "dueDate",
  "locationDescription",
  "planPosition",
  "createdAt",
];
const HISTORY_PROPERTIES = ["type", "from", "to", "byName", "at", "comment", "contractorName"];

export function describeSite(site) {
  return pickProperties(site, ["name", "address", "timeZone"]);
}

/** The user's membership must be loaded. It outlives the member's removal. */
export function describePerson(recordSet, userId) {
  const [membership] = recordSet.listBy("membership", "userId", userId);
  return {
    userId,
    name: membership?.name ?? "Former member",
    licences: membership?.licences ?? [],
  };
}

export function describePhoto(recordSet, photo) {
  return {
    url: photo.annotatedUrl ?? photo.originalUrl,
    ...pickProperties(photo, ["caption", "takenAt", "uploaded"]),
    byName: describePerson(recordSet, photo.createdByUserId).name,
  };
}

/** Returns `{ at, byName }` of the transition that closed a defect, or null if it is not closed. */
export function getClosure(defect) {
  const closure = findClosure(defect);
  return closure ? pickProperties(closure, ["at", "byName"]) : null;
}

/** `photos` are those to print. */
export function describeDefect(recordSet, defect, photos) {
  const staleIds = new Set(defect.history.flatMap((entry) => entry.staleEvidencePhotoIds ?? []));
  const listPhotos = (ownerType) =>
    photos
      .filter(({ ownerRef }) => parseOwnerRef(ownerRef).ownerType === ownerType)
      .map((photo) => ({ ...describePhoto(recordSet, photo), isStale: staleIds.has(photo.id) }));
  return {
    ...pickProperties(defect, DEFECT_PROPERTIES),
    site: describeSite(recordSet.get("site", defect.siteId)),
    contractorName:
      defect.contractorMembershipId &&
      getContractorName(recordSet.get("membership", defect.contractorMembershipId)),
    history: defect.history.map((entry) => pickProperties(entry, HISTORY_PROPERTIES)),
    closure: getClosure(defect),
    foundPhotos: listPhotos("defect"),
    evidencePhotos: listPhotos("evidence"),
  };
}
